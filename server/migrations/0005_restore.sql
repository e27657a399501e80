-- +goose Up
CREATE TABLE skipped_cursors (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    cursors     int8range NOT NULL
);
CREATE INDEX ON skipped_cursors (business_id);

-- Run after restoring a backup. Phones may hold cursors issued after the backup was taken, so each
-- sync counter moves past all of them, to the current time in milliseconds.
-- +goose StatementBegin
CREATE PROCEDURE skip_lost_cursors() LANGUAGE plpgsql AS $$
DECLARE
    next_cursor bigint := extract(epoch FROM clock_timestamp()) * 1000;
BEGIN
    INSERT INTO skipped_cursors
    SELECT id, int8range(sync_counter, next_cursor, '()') FROM businesses WHERE sync_counter < next_cursor;
    UPDATE businesses SET sync_counter = next_cursor WHERE sync_counter < next_cursor;
END
$$;
-- +goose StatementEnd

-- +goose Down
DROP PROCEDURE skip_lost_cursors;
DROP TABLE skipped_cursors;
