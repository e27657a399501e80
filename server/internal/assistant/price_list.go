package assistant

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"
)

// maxPromptPrices keeps the price list to about 8,000 tokens.
const maxPromptPrices = 150

// supportingWorkKeywords name the work that the prompt raises even when no capture mentions it.
const supportingWorkKeywords = "remove removal demo disposal haul prep level subfloor underlayment install labor " +
	"trim baseboard quarter transition thinset grout waterproofing"

// narrowPriceList returns the maxPromptPrices prices whose keywords best match the job. A keyword
// counts for more the fewer prices have it, so "herringbone" outweighs "tile".
func narrowPriceList(prices []ListedPrice, job Job) []ListedPrice {
	if len(prices) <= maxPromptPrices {
		return prices
	}
	keywordWeights := map[string]float64{}
	for _, keyword := range extractKeywords(supportingWorkKeywords) {
		keywordWeights[keyword] = 0.5
	}
	for _, keyword := range extractKeywords(joinJobText(job)) {
		keywordWeights[keyword] = 1
	}

	priceIndexesByKeyword := map[string][]int{}
	for index, price := range prices {
		for _, keyword := range extractKeywords(price.Name + " " + price.Category) {
			priceIndexesByKeyword[keyword] = append(priceIndexesByKeyword[keyword], index)
		}
	}
	scores := map[uuid.UUID]float64{}
	for keyword, indexes := range priceIndexesByKeyword {
		for _, index := range indexes {
			scores[prices[index].ID] += keywordWeights[keyword] / float64(len(indexes))
		}
	}

	ranked := slices.SortedStableFunc(slices.Values(prices), func(a, b ListedPrice) int {
		return cmp.Compare(scores[b.ID], scores[a.ID])
	})
	return ranked[:maxPromptPrices]
}

func joinJobText(job Job) string {
	texts := slices.Concat([]string{job.Title}, job.Notes, job.Transcripts)
	for _, measurement := range job.Measurements {
		texts = append(texts, measurement.Label)
	}
	return strings.Join(texts, " ")
}

// extractKeywords returns the distinct words of text, in lower case and without a plural "s".
func extractKeywords(text string) []string {
	words := strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	for index, word := range words {
		words[index] = strings.TrimSuffix(word, "s")
	}
	slices.Sort(words)
	return slices.Compact(words)
}
