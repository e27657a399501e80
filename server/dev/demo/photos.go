package demo

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math/rand/v2"
)

const (
	photoWidth  = 800
	photoHeight = 600
	jointWidth  = 3
)

// surface is a floor of rectangular pieces, drawn in place of a job-site photo.
type surface struct {
	pieceWidth, pieceHeight int
	// rowOffset shifts each row against the previous one.
	rowOffset    int
	piece, joint color.RGBA
}

var (
	oldTile     = surface{150, 150, 0, color.RGBA{205, 190, 168, 255}, color.RGBA{132, 122, 110, 255}}
	plankSample = surface{520, 86, 190, color.RGBA{208, 174, 128, 255}, color.RGBA{150, 120, 84, 255}}
	wornOak     = surface{380, 44, 137, color.RGBA{160, 108, 62, 255}, color.RGBA{96, 62, 34, 255}}
)

// drawSurface returns the surface as a JPEG.
func drawSurface(s surface) ([]byte, error) {
	photo := image.NewRGBA(image.Rect(0, 0, photoWidth, photoHeight))
	draw.Draw(photo, photo.Bounds(), image.NewUniform(s.joint), image.Point{}, draw.Src)
	random := rand.New(rand.NewPCG(1, 2))
	for row := 0; row*s.pieceHeight < photoHeight; row++ {
		for left := -(row * s.rowOffset % s.pieceWidth); left < photoWidth; left += s.pieceWidth {
			piece := image.Rect(left, row*s.pieceHeight, left+s.pieceWidth-jointWidth, (row+1)*s.pieceHeight-jointWidth)
			shade := uint8(random.IntN(28))
			tint := color.RGBA{s.piece.R - shade, s.piece.G - shade, s.piece.B - shade, 255}
			draw.Draw(photo, piece, image.NewUniform(tint), image.Point{}, draw.Src)
		}
	}
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, photo, nil)
	return encoded.Bytes(), err
}
