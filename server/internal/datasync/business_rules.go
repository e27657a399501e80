package datasync

import (
	"github.com/google/uuid"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
	"chalkline/server/internal/validation"
)

var businessRules = entityRules[model.Business]{schemaName: "Business"}

var priceItemRules = entityRules[model.PriceItem]{
	schemaName:     "PriceItem",
	requiredFields: []string{"name", "unit", "unitPrice"},
	newRecord: func(b *batch, id uuid.UUID) model.PriceItem {
		return model.PriceItem{ID: id, BusinessID: b.tx.Business.ID}
	},
}

var clientRules = entityRules[model.Client]{
	schemaName:     "Client",
	requiredFields: []string{"name"},
	newRecord: func(b *batch, id uuid.UUID) model.Client {
		return model.Client{ID: id, BusinessID: b.tx.Business.ID, CreatedAt: b.tx.Now}
	},
	onWrite: writeClient,
}

func writeClient(b *batch, write *recordWrite[model.Client]) error {
	client := &write.next
	if client.Email == nil && client.Phone == nil {
		return apperror.NewFieldError("email", apperror.RuleRequired, "a client requires email or phone").
			WithField("phone", apperror.RuleRequired)
	}
	if client.Email != nil {
		if _, err := validation.NormalizeEmail("email", *client.Email); err != nil {
			return err
		}
	}
	client.UpdatedAt = b.tx.Now
	return nil
}

// updateBusiness changes the profile. The row is already locked and read, so it has no recordSet.
func (b *batch) updateBusiness(change api.Change) ([]api.OverwrittenField, error) {
	switch {
	case change.ID != b.tx.Business.ID:
		return nil, apperror.New(apperror.NotFound, "business %s does not exist", change.ID)
	case !b.actor.IsOwner():
		return nil, apperror.New(apperror.OwnerOnly, "role %s cannot change the business", b.actor.Role)
	case change.Operation != api.ChangeOperationUpdate:
		return nil, apperror.NewFieldError("operation", apperror.RuleInvalid, "operation %s is not allowed for a business", change.Operation)
	}
	write := recordWrite[model.Business]{previous: b.tx.Business, next: *b.tx.Business}
	overwrittenFields, err := businessRules.mergeChange(&write, change)
	if err != nil {
		return nil, err
	}
	if err := validation.CheckTimeZone("timeZone", write.next.TimeZone); err != nil {
		return nil, err
	}
	*b.tx.Business = write.next
	return overwrittenFields, b.tx.UpdateRecord(b.tx.Business, "*")
}
