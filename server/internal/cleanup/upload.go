package cleanup

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"chalkline/server/internal/database"
)

// unclaimedFileLifetime is far longer than any upload takes.
const unclaimedFileLifetime = 24 * time.Hour

// Put implements media.Writer. It schedules the file's deletion before it stores the file, so a
// crash leaves no orphan. The transaction that records key must call KeepFile.
func (c *Cleaner) Put(ctx context.Context, key string, content io.Reader) error {
	err := deleteFilesJob.Schedule(c.db.Query(ctx), deriveJobID(key), c.db.Now().Add(unclaimedFileLifetime), []string{key})
	if err != nil {
		return fmt.Errorf("schedule the deletion of %q: %w", key, err)
	}
	return c.store.Put(ctx, key, content)
}

// KeepFile cancels the deletion that Put scheduled. It fails if that deletion has started.
func (c *Cleaner) KeepFile(tx *database.Tx, key string) error {
	return deleteFilesJob.Cancel(tx, deriveJobID(key))
}

func deriveJobID(key string) uuid.UUID { return uuid.NewSHA1(uuid.NameSpaceURL, []byte(key)) }
