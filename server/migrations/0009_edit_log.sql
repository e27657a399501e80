-- +goose Up
ALTER TABLE applied_changes ADD COLUMN sync_sequence bigint NOT NULL DEFAULT 0, ADD COLUMN edited_ids jsonb;

-- The existing entries do not name their records, so the last write to each record counts as an
-- edit. Only a draft's children can be deleted, and a write to one also stamps the draft.
WITH drafts AS (
    SELECT id FROM estimates WHERE status = 'draft'
), writes AS (
    SELECT business_id, sync_sequence, id FROM clients
    UNION SELECT business_id, sync_sequence, id FROM price_items
    UNION SELECT business_id, sync_sequence, id FROM estimates WHERE status = 'draft'
    UNION SELECT business_id, sync_sequence, id FROM line_items WHERE estimate_id IN (TABLE drafts)
    UNION SELECT business_id, sync_sequence, id FROM captures WHERE estimate_id IN (TABLE drafts)
    UNION SELECT business_id, sync_sequence, unnest(ARRAY[id, capture_id]) FROM room_scans WHERE estimate_id IN (TABLE drafts)
)
INSERT INTO applied_changes (business_id, change_id, applied_at, sync_sequence, edited_ids)
SELECT business_id, gen_random_uuid(), now(), sync_sequence, jsonb_agg(id) FROM writes GROUP BY business_id, sync_sequence;

CREATE INDEX ON applied_changes (business_id, sync_sequence);

-- +goose Down
ALTER TABLE applied_changes DROP COLUMN sync_sequence, DROP COLUMN edited_ids;
