package testkit

import (
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"chalkline/server/migrations"
)

// UpgradeFrom reverts the migrations after schemaVersion, runs statements on that schema and
// restarts the server, which then migrates the stored data.
func (k *Kit) UpgradeFrom(schemaVersion int64, statements ...string) {
	k.t.Helper()
	k.WaitForJobs()
	pool, err := k.Query().DB()
	require.NoError(k.t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(k.t, err)
	_, err = provider.DownTo(k.t.Context(), schemaVersion)
	require.NoError(k.t, err)
	for _, statement := range statements {
		require.NoError(k.t, k.Query().Exec(statement).Error)
	}
	k.Restart()
}
