package inbox

import (
	_ "embed"
	"html/template"
	"net/http"
	"slices"
	"strconv"

	"github.com/labstack/echo/v4"
)

const maxListedCount = 100

//go:embed inbox.html
var pageSource string

var pageTemplate = template.Must(template.New("inbox").Parse(pageSource))

// RegisterRoutes serves the inbox under /dev/inbox.
func (i *Inbox) RegisterRoutes(router *echo.Echo) {
	router.GET("/dev/inbox", i.servePage)
	router.GET("/dev/inbox/:id", i.serveMessage)
	router.GET("/dev/inbox.json", func(c echo.Context) error {
		return c.JSON(http.StatusOK, i.ListMessages(c.QueryParam("to")))
	})
}

func (i *Inbox) servePage(c echo.Context) error {
	messages := i.ListMessages(c.QueryParam("to"))
	page := struct {
		Messages []Message
		Selected Message
		// ReceivedCount lets the page notice new mail.
		ReceivedCount int
	}{Messages: messages[:min(len(messages), maxListedCount)], ReceivedCount: len(messages)}
	if len(messages) > 0 {
		page.Selected = messages[max(0, findMessageIndex(messages, c.QueryParam("id")))]
	}
	c.Response().Header().Set(echo.HeaderContentType, echo.MIMETextHTMLCharsetUTF8)
	return pageTemplate.Execute(c.Response(), page)
}

func (i *Inbox) serveMessage(c echo.Context) error {
	messages := i.ListMessages("")
	index := findMessageIndex(messages, c.Param("id"))
	if index < 0 {
		return echo.ErrNotFound
	}
	// Links open outside the inbox page's frame, as they do in a mail client.
	return c.HTML(http.StatusOK, messages[index].HTML+`<base target="_blank">`)
}

func findMessageIndex(messages []Message, id string) int {
	return slices.IndexFunc(messages, func(message Message) bool { return strconv.Itoa(message.ID) == id })
}
