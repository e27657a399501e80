package demo_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/demo"
	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/model"
)

// seedDemo seeds twice through an instance that is not running, then starts the server.
func seedDemo(t *testing.T) *testkit.Kit {
	kit, clock := testkit.New(t), &demo.Clock{}
	kit.Stop()
	processor, err := fakeprocessor.New(fakeprocessor.Options{Rates: model.FeeRates(kit.Config.FeeRates), Now: clock.Now})
	require.NoError(t, err)
	server, err := app.New(t.Context(), app.Options{Config: kit.Config, Logger: kit.App.Logger, Now: clock.Now, Processor: processor})
	require.NoError(t, err)
	defer server.Close()
	for range 2 {
		require.NoError(t, demo.Seed(t.Context(), server, processor, clock))
	}
	kit.Clock.Set(time.Now())
	kit.Restart(func(options *app.Options) { options.Processor = processor })
	return kit
}

func TestDemoBusiness(t *testing.T) {
	kit := seedDemo(t)
	listStatuses := func(table string) (statuses []string) {
		require.NoError(t, kit.Query().Table(table).Distinct().Pluck("status", &statuses).Error)
		return statuses
	}

	t.Run("is seeded once", func(t *testing.T) {
		assert.Equal(t, 1, testkit.CountRecords[model.Business](kit))
	})
	t.Run("has an estimate in every status", func(t *testing.T) {
		assert.ElementsMatch(t, []string{"draft", "sent", "viewed", "accepted", "declined", "expired"}, listStatuses("estimates"))
	})
	t.Run("has a payment request in every status", func(t *testing.T) {
		assert.ElementsMatch(t, []string{"requested", "processing", "paid", "failed", "canceled", "refunded"}, listStatuses("payment_requests"))
	})
	t.Run("has follow-ups that are due", func(t *testing.T) {
		var numbers []int
		require.NoError(t, kit.Query().Table("estimates").Where("next_follow_up_at <= ?", kit.Clock.Now()).Pluck("number", &numbers).Error)
		assert.ElementsMatch(t, []int{1043, 1044}, numbers)
	})
	t.Run("has client links that open", func(t *testing.T) {
		var links []string
		require.NoError(t, kit.Query().Raw(`SELECT link_url FROM payment_requests
			UNION SELECT proposal_url || '/pdf' FROM estimates WHERE status = 'accepted'
			UNION SELECT proposal_url FROM estimates WHERE status <> 'draft'`).Scan(&links).Error)
		require.NotEmpty(t, links)
		for _, link := range links {
			assert.Equal(t, http.StatusOK, kit.NewClient("").Get(link).Status, link)
		}
	})
}
