package assistant

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
)

const (
	maxPromptImages = 8
	// maxImageSidePixels is the largest size that the app uploads, so its images need no second resize.
	maxImageSidePixels = 2560
)

// jobSource is the state of a draft when its generation starts drafting.
type jobSource struct {
	draft     *model.Estimate
	captures  []model.Capture
	mergeMode model.MergeMode
}

func listCaptures(query *gorm.DB, estimateID uuid.UUID) ([]model.Capture, error) {
	var captures []model.Capture
	err := query.Where("estimate_id = ?", estimateID).Order("created_at, id").Find(&captures).Error
	return captures, err
}

func listLineItems(query *gorm.DB, estimateID uuid.UUID) ([]model.LineItem, error) {
	var lineItems []model.LineItem
	err := query.Where("estimate_id = ?", estimateID).Order("position, id").Find(&lineItems).Error
	return lineItems, err
}

// buildDraftRequest returns what the model is given, and the pricer of its output. The client's
// record is never part of it.
func (s *Service) buildDraftRequest(ctx context.Context, source jobSource) (DraftRequest, pricer, error) {
	job, err := describeJob(s.DB.Query(ctx), source)
	if err != nil {
		return DraftRequest{}, pricer{}, err
	}
	var prices []ListedPrice
	err = s.DB.Query(ctx).Model(&model.PriceItem{}).Where("business_id = ?", source.draft.BusinessID).
		Order("category, name, id").Find(&prices).Error
	if err != nil {
		return DraftRequest{}, pricer{}, err
	}
	job.PriceList = narrowPriceList(prices, job)
	images, err := s.readImages(ctx, selectImageCaptures(source.captures))
	return DraftRequest{BusinessID: source.draft.BusinessID, Job: job, Images: images}, newPricer(job.Measurements, prices), err
}

func describeJob(query *gorm.DB, source jobSource) (Job, error) {
	job := Job{Title: source.draft.Title}
	var rooms []model.RoomScan
	if err := query.Where("estimate_id = ?", source.draft.ID).Order("name, id").Find(&rooms).Error; err != nil {
		return job, err
	}
	for _, capture := range source.captures {
		if err := addCapture(&job, capture, rooms); err != nil {
			return job, err
		}
	}
	if source.mergeMode == model.MergeReplace {
		return job, nil
	}
	lineItems, err := listLineItems(query, source.draft.ID)
	job.ExistingScope = source.draft.ScopeText
	for _, lineItem := range lineItems {
		job.ExistingLines = append(job.ExistingLines, fmt.Sprintf("%s (%s %s)", lineItem.Description, lineItem.Qty, lineItem.Unit))
	}
	return job, err
}

func addCapture(job *Job, capture model.Capture, rooms []model.RoomScan) error {
	if text := getText(capture.Text); text != "" {
		job.Notes = append(job.Notes, text)
	}
	switch capture.Kind {
	case model.CaptureVoice:
		// Drafting without the note would silently drop the work that it describes.
		if capture.Transcript == nil {
			return apperror.New(apperror.TranscriptionFailed, "voice note %s has no transcript", capture.ID)
		}
		job.Transcripts = append(job.Transcripts, *capture.Transcript)
	case model.CaptureMeasure:
		label := cmp.Or(getText(capture.Label), "Measurement")
		job.Measurements = append(job.Measurements, Measurement{capture.ID.String(), label, *capture.Value, *capture.Unit})
	case model.CaptureRoom:
		for _, room := range rooms {
			if room.CaptureID == capture.ID {
				job.Measurements = append(job.Measurements, listRoomMeasurements(room)...)
			}
		}
	}
	return nil
}

// selectImageCaptures returns at most maxPromptImages captures. Documents come first, since they
// hold text that nothing else does. Photos are spread over the walkthrough, to cover each room.
func selectImageCaptures(captures []model.Capture) []model.Capture {
	filterByKind := func(kind model.CaptureKind) []model.Capture {
		return slices.DeleteFunc(slices.Clone(captures), func(capture model.Capture) bool { return capture.Kind != kind })
	}
	documents, photos := filterByKind(model.CaptureDocument), filterByKind(model.CapturePhoto)
	selected := documents[:min(len(documents), maxPromptImages)]
	photoCount := min(len(photos), maxPromptImages-len(selected))
	for index := range photoCount {
		selected = append(selected, photos[index*len(photos)/photoCount])
	}
	return selected
}

func (s *Service) readImages(ctx context.Context, captures []model.Capture) ([]Image, error) {
	images := make([]Image, len(captures))
	group, ctx := errgroup.WithContext(ctx)
	for index, capture := range captures {
		images[index].Caption = fmt.Sprintf("A %s, labeled %q", capture.Kind, getText(capture.Label))
		group.Go(func() (err error) {
			images[index].JPEG, err = media.ReadJPEG(ctx, s.Store, *capture.MediaPath, maxImageSidePixels)
			return err
		})
	}
	return images, group.Wait()
}

func getText(optional *string) string {
	if optional == nil {
		return ""
	}
	return strings.TrimSpace(*optional)
}
