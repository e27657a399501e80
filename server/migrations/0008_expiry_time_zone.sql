-- +goose Up
ALTER TABLE estimates ADD COLUMN expiry_time_zone text NOT NULL DEFAULT '';

UPDATE estimates SET expiry_time_zone = time_zone
FROM businesses
WHERE businesses.id = business_id AND status IN ('sent', 'viewed');

-- +goose Down
ALTER TABLE estimates DROP COLUMN expiry_time_zone;
