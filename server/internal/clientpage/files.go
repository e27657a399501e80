package clientpage

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/labstack/echo/v4"

	"chalkline/server/internal/media"
)

func (h *Handler) servePDF(c echo.Context) error {
	view, err := h.findCurrentProposal(c)
	if err != nil {
		return err
	}
	return h.serveFile(c, view.Proposal.PDFPath, fmt.Sprintf("Proposal-%d.pdf", view.Proposal.Content.Number))
}

func (h *Handler) serveLogo(c echo.Context) error {
	view, err := h.findCurrentProposal(c)
	if err != nil {
		return err
	}
	if view.Proposal.LogoPath == nil {
		return echo.ErrNotFound
	}
	return h.serveFile(c, *view.Proposal.LogoPath, "logo")
}

func (h *Handler) servePhoto(c echo.Context) error {
	view, err := h.findCurrentProposal(c)
	if err != nil {
		return err
	}
	photos := view.Proposal.Content.Photos
	index, err := strconv.Atoi(c.Param("index"))
	if err != nil || index < 0 || index >= len(photos) {
		return echo.ErrNotFound
	}
	return h.serveFile(c, photos[index].MediaPath, fmt.Sprintf("photo-%d", index+1))
}

func (h *Handler) serveFile(c echo.Context, key, filename string) error {
	object, err := h.store.Open(c.Request().Context(), key)
	if errors.Is(err, media.ErrNotFound) {
		return echo.ErrNotFound
	}
	if err != nil {
		return err
	}
	defer object.Close()

	header := c.Response().Header()
	header.Set("Content-Type", object.ContentType)
	header.Set("Content-Disposition", "inline; filename="+filename)
	header.Set("Cache-Control", "private, max-age=3600")
	// The pages' policy would also block the browser's own PDF and image viewers.
	header.Set(contentPolicyHeader, noFraming)
	http.ServeContent(c.Response(), c.Request(), "", time.Time{}, object)
	return nil
}
