package mail

import (
	"bytes"
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"image/png"
	texttemplate "text/template"

	"github.com/kovidgoyal/imaging"
	gomail "github.com/wneessen/go-mail"

	"chalkline/server/internal/media"
)

// The logo is embedded at twice its displayed size, for high-density screens.
const (
	logoMaxWidth  = 240
	logoMaxHeight = 96
	appMarkSize   = 44
	logoFileName  = "logo.png"
)

//go:embed layout.html layout.txt
var layoutFiles embed.FS

//go:embed mark.png
var appMark []byte

var (
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(layoutFiles, "layout.html"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(layoutFiles, "layout.txt"))
)

type inlineLogo struct {
	content []byte
	// Width and Height are in CSS pixels.
	Width, Height int
}

func renderBody(composed *gomail.Msg, message Message, logo *inlineLogo) error {
	data := struct {
		Message
		Logo *inlineLogo
	}{message, logo}
	if err := composed.SetBodyTextTemplate(textLayout, data); err != nil {
		return err
	}
	if err := composed.AddAlternativeHTMLTemplate(htmlLayout, data); err != nil {
		return err
	}
	if logo == nil {
		return nil
	}
	return composed.EmbedReader(logoFileName, bytes.NewReader(logo.content))
}

// loadLogo returns nil for a brand without a logo, or whose logo has been replaced meanwhile.
func loadLogo(ctx context.Context, store media.Store, brand Brand) (*inlineLogo, error) {
	if brand == AppBrand {
		return &inlineLogo{content: appMark, Width: appMarkSize, Height: appMarkSize}, nil
	}
	logoPath := brand.LogoPath
	if logoPath == nil {
		return nil, nil
	}
	file, err := store.Open(ctx, *logoPath)
	if errors.Is(err, media.ErrNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("open logo %s: %w", *logoPath, err)
	}
	defer file.Close()

	original, err := imaging.Decode(file, imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, fmt.Errorf("decode logo %s: %w", *logoPath, err)
	}
	thumbnail := imaging.Fit(original, logoMaxWidth, logoMaxHeight, imaging.Lanczos)
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, thumbnail); err != nil {
		return nil, fmt.Errorf("encode logo %s: %w", *logoPath, err)
	}
	size := thumbnail.Bounds().Size()
	return &inlineLogo{content: encoded.Bytes(), Width: (size.X + 1) / 2, Height: (size.Y + 1) / 2}, nil
}
