package assistant

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func buildTilePrices(count int) []ListedPrice {
	prices := make([]ListedPrice, count)
	for index := range prices {
		prices[index] = ListedPrice{ID: uuid.New(), Name: fmt.Sprintf("Ceramic tile, style %d", index)}
	}
	return prices
}

func TestAShortPriceListIsNotNarrowed(t *testing.T) {
	prices := buildTilePrices(maxPromptPrices)

	assert.Equal(t, prices, narrowPriceList(prices, Job{Title: "Carpet"}))
}

func TestALongPriceListKeepsTheItemsThatTheCapturesName(t *testing.T) {
	mosaic := ListedPrice{ID: uuid.New(), Name: "Marble mosaic"}

	narrowed := narrowPriceList(append(buildTilePrices(1000), mosaic), Job{Transcripts: []string{"Tile the floor, with MOSAICS in the niche."}})

	assert.Len(t, narrowed, maxPromptPrices)
	assert.Contains(t, narrowed, mosaic)
}

func TestALongPriceListKeepsSupportingWorkThatNoCaptureNames(t *testing.T) {
	transition := ListedPrice{ID: uuid.New(), Name: "Transition strip"}

	narrowed := narrowPriceList(append(buildTilePrices(1000), transition), Job{Notes: []string{"Ceramic tile"}})

	assert.Contains(t, narrowed, transition)
}
