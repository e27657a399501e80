-- +goose Up
CREATE TABLE checkouts (
    provider_ref       text PRIMARY KEY,
    business_id        uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    payment_request_id uuid NOT NULL REFERENCES payment_requests ON DELETE CASCADE,
    method             text NOT NULL,
    description        text NOT NULL,
    url                text NOT NULL,
    state              text NOT NULL,
    is_late            boolean NOT NULL,
    created_at         timestamptz NOT NULL,
    next_check_at      timestamptz NOT NULL
);
CREATE INDEX ON checkouts (business_id);
CREATE INDEX ON checkouts (payment_request_id);
CREATE UNIQUE INDEX checkouts_one_open_per_request ON checkouts (payment_request_id) WHERE state = 'open';
CREATE INDEX ON checkouts (next_check_at) WHERE state IN ('open', 'processing');

-- +goose Down
DROP TABLE checkouts;
