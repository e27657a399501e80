package clientpage

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"fmt"
	"net/http"

	"github.com/labstack/echo/v4"
)

const assetPathPrefix = "/p/assets/"

//go:embed assets
var assetFiles embed.FS

type asset struct {
	contentType string
	content     []byte
}

var assetsByName = map[string]asset{
	"page.css":              loadAsset("text/css; charset=utf-8", "base.css", "layout.css", "proposal.css", "payment.css"),
	"proposal.js":           loadAsset("text/javascript; charset=utf-8", "proposal.js"),
	"icon.svg":              loadAsset("image/svg+xml", "icon.svg"),
	"fonts/inter-400.woff2": loadAsset("font/woff2", "fonts/inter-400.woff2"),
	"fonts/inter-600.woff2": loadAsset("font/woff2", "fonts/inter-600.woff2"),
	"fonts/inter-800.woff2": loadAsset("font/woff2", "fonts/inter-800.woff2"),
}

// assetVersion is part of every asset's URL and changes with any asset, so they can be cached for good.
var assetVersion = fmt.Sprintf("%.6x", sha256.Sum256(fmt.Append(nil, assetsByName)))

// loadAsset concatenates embedded files.
func loadAsset(contentType string, filenames ...string) asset {
	var content bytes.Buffer
	for _, filename := range filenames {
		part, err := assetFiles.ReadFile("assets/" + filename)
		if err != nil {
			panic(err)
		}
		content.Write(part)
	}
	return asset{contentType: contentType, content: content.Bytes()}
}

func getAssetURL(name string) string {
	return assetPathPrefix + assetVersion + "/" + name
}

func serveAsset(c echo.Context) error {
	found, exists := assetsByName[c.Param("*")]
	if !exists {
		return echo.ErrNotFound
	}
	if c.Param("version") == assetVersion {
		c.Response().Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	return c.Blob(http.StatusOK, found.contentType, found.content)
}
