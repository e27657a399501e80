-- +goose Up
CREATE TABLE applied_changes (
    business_id        uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    change_id          uuid NOT NULL,
    overwritten_fields jsonb,
    applied_at         timestamptz NOT NULL,
    PRIMARY KEY (change_id, business_id)
);
CREATE INDEX ON applied_changes (applied_at);

-- +goose Down
DROP TABLE applied_changes;
