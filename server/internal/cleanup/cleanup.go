// Package cleanup deletes the files in the media store that no record names.
package cleanup

import (
	"context"
	"slices"
	"time"

	"chalkline/server/internal/database"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
	"chalkline/server/internal/queue"
)

// A hundred attempts span most of a day.
var (
	deleteFilesJob = queue.Kind[[]string]{
		Name: "cleanup.delete_files", Queue: queue.Events, MaxAttempts: 100, Timeout: 5 * time.Minute,
	}
	deleteDirectoryJob = queue.Kind[string]{
		Name: "cleanup.delete_directory", Queue: queue.Events, MaxAttempts: 100, Timeout: 15 * time.Minute,
	}
)

// Cleaner schedules deletions that run only if their transaction commits.
type Cleaner struct {
	db    *database.DB
	queue *queue.Queue
	store media.Store
}

// NewCleaner returns a Cleaner of store.
func NewCleaner(db *database.DB, jobQueue *queue.Queue, store media.Store) *Cleaner {
	return &Cleaner{db: db, queue: jobQueue, store: store}
}

// DeleteFiles schedules the deletion of the files with the given keys.
func (c *Cleaner) DeleteFiles(tx *database.Tx, keys ...string) error {
	if len(keys) == 0 {
		return nil
	}
	return deleteFilesJob.Enqueue(c.queue, tx, keys)
}

// DeleteUnusedLogos is DeleteFiles for those keys that neither tx.Business nor a proposal shows.
func (c *Cleaner) DeleteUnusedLogos(tx *database.Tx, keys ...string) error {
	if len(keys) == 0 {
		return nil
	}
	var usedKeys []string
	err := tx.Model(&model.Proposal{}).Where("business_id = ? AND logo_path IN ?", tx.Business.ID, keys).
		Distinct().Pluck("logo_path", &usedKeys).Error
	if err != nil {
		return err
	}
	if tx.Business.LogoPath != nil {
		usedKeys = append(usedKeys, *tx.Business.LogoPath)
	}
	return c.DeleteFiles(tx, slices.DeleteFunc(slices.Clone(keys), func(key string) bool {
		return slices.Contains(usedKeys, key)
	})...)
}

// DeleteBusinessFiles schedules the deletion of every file of tx.Business.
func (c *Cleaner) DeleteBusinessFiles(tx *database.Tx) error {
	return deleteDirectoryJob.Enqueue(c.queue, tx, tx.Business.ID.String())
}

// ListHandlers returns the handlers of the deletion jobs.
func (c *Cleaner) ListHandlers() []queue.Handler {
	return []queue.Handler{
		deleteFilesJob.NewHandler(c.deleteFilesNow, nil),
		deleteDirectoryJob.NewHandler(c.store.DeleteDirectory, nil),
	}
}

func (c *Cleaner) deleteFilesNow(ctx context.Context, keys []string) error {
	for _, key := range keys {
		if err := c.store.Delete(ctx, key); err != nil {
			return err
		}
	}
	return nil
}
