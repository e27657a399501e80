-- +goose Up
ALTER TABLE generations ADD COLUMN draft_sequence bigint NOT NULL DEFAULT 0;
CREATE UNIQUE INDEX generations_one_active ON generations (estimate_id) WHERE finished_at IS NULL;

-- +goose Down
DROP INDEX generations_one_active;
ALTER TABLE generations DROP COLUMN draft_sequence;
