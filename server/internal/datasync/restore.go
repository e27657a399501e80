package datasync

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
)

// checkCursorNotSkipped refuses a cursor that was issued after the backup that the database was
// restored from. The procedure skip_lost_cursors records those cursors.
func checkCursorNotSkipped(snapshot *gorm.DB, businessID uuid.UUID, since int64) error {
	var rangeCount int64
	err := snapshot.Table("skipped_cursors").
		Where("business_id = ? AND cursors @> ?::bigint", businessID, since).Count(&rangeCount).Error
	if err != nil || rangeCount == 0 {
		return err
	}
	return apperror.New(apperror.CursorAhead, "since %d was issued after the restored backup", since)
}
