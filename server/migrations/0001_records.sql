-- +goose Up
CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    email              text NOT NULL UNIQUE,
    membership_revoked boolean NOT NULL,
    created_at         timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea,
    failure_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    locked_until  timestamptz
);

CREATE TABLE rate_limits (
    key       text PRIMARY KEY,
    use_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);

CREATE TABLE jobs (
    id               uuid PRIMARY KEY,
    kind             text NOT NULL,
    queue            text NOT NULL,
    payload          jsonb NOT NULL,
    attempt_count    integer NOT NULL,
    run_at           timestamptz NOT NULL,
    lease_expires_at timestamptz
);
CREATE INDEX ON jobs (run_at);

CREATE TABLE businesses (
    id                   uuid PRIMARY KEY,
    name                 text NOT NULL,
    logo_path            text,
    phone                text NOT NULL,
    license_no           text,
    tax_rate_pct         numeric(5, 3) NOT NULL,
    currency             text NOT NULL,
    time_zone            text NOT NULL,
    terms_text           text NOT NULL,
    fee_payer            text NOT NULL,
    card_fee_pct         numeric(6, 3) NOT NULL,
    card_fee_fixed       numeric(10, 2) NOT NULL,
    bank_fee_pct         numeric(6, 3) NOT NULL,
    bank_fee_cap         numeric(10, 2) NOT NULL,
    payout_account_id    text UNIQUE,
    payout_ready         boolean NOT NULL,
    created_at           timestamptz NOT NULL,
    last_estimate_number integer NOT NULL,
    sync_counter         bigint NOT NULL,
    sync_sequence        bigint NOT NULL
);

CREATE TABLE members (
    id            uuid PRIMARY KEY,
    business_id   uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    auth_user_id  uuid NOT NULL UNIQUE REFERENCES users,
    email         text NOT NULL,
    role          text NOT NULL,
    created_at    timestamptz NOT NULL,
    sync_sequence bigint NOT NULL
);
CREATE INDEX ON members (business_id, sync_sequence);

CREATE TABLE invitations (
    id            uuid PRIMARY KEY,
    business_id   uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    email         text NOT NULL,
    created_at    timestamptz NOT NULL,
    sync_sequence bigint NOT NULL,
    UNIQUE (email, business_id)
);
CREATE INDEX ON invitations (business_id, sync_sequence);

CREATE TABLE clients (
    id            uuid PRIMARY KEY,
    business_id   uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    name          text NOT NULL,
    email         text,
    phone         text,
    job_address   text,
    notes         text,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL,
    sync_sequence bigint NOT NULL
);
CREATE INDEX ON clients (business_id, sync_sequence);

CREATE TABLE price_items (
    id            uuid PRIMARY KEY,
    business_id   uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    name          text NOT NULL,
    unit          text NOT NULL,
    unit_price    numeric(10, 2) NOT NULL,
    category      text NOT NULL,
    sync_sequence bigint NOT NULL
);
CREATE INDEX ON price_items (business_id, sync_sequence);

CREATE TABLE estimates (
    id                uuid PRIMARY KEY,
    business_id       uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    client_id         uuid NOT NULL REFERENCES clients,
    number            integer NOT NULL,
    version           integer NOT NULL,
    title             text NOT NULL,
    scope_text        text NOT NULL,
    status            text NOT NULL,
    discount_amt      numeric(10, 2) NOT NULL,
    tax_rate_pct      numeric(5, 3) NOT NULL,
    subtotal          numeric(20, 2) NOT NULL,
    tax_amt           numeric(20, 2) NOT NULL,
    total             numeric(20, 2) NOT NULL,
    valid_until       date NOT NULL,
    sent_at           timestamptz,
    viewed_at         timestamptz,
    decided_at        timestamptz,
    accepted_by_name  text,
    decline_reason    text,
    public_token      text NOT NULL UNIQUE,
    proposal_url      text,
    pdf_path          text,
    fee_disclosed     boolean NOT NULL,
    next_follow_up_at timestamptz,
    created_by        uuid NOT NULL,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    sync_sequence     bigint NOT NULL,
    UNIQUE (business_id, number)
);
CREATE INDEX ON estimates (business_id, sync_sequence);
CREATE INDEX ON estimates (client_id);
CREATE INDEX ON estimates (valid_until) WHERE status IN ('sent', 'viewed');

CREATE TABLE line_items (
    id              uuid PRIMARY KEY,
    business_id     uuid NOT NULL,
    estimate_id     uuid NOT NULL REFERENCES estimates ON DELETE CASCADE,
    position        integer NOT NULL,
    description     text NOT NULL,
    qty             numeric(10, 3) NOT NULL,
    unit            text NOT NULL,
    unit_price      numeric(10, 2) NOT NULL,
    category        text NOT NULL,
    line_total      numeric(17, 2) NOT NULL,
    ai_unsure       boolean NOT NULL,
    unsure_reason   text,
    quantity_source text,
    price_item_id   uuid,
    sync_sequence   bigint NOT NULL
);
CREATE INDEX ON line_items (business_id, sync_sequence);
CREATE INDEX ON line_items (estimate_id);

CREATE TABLE captures (
    id                uuid PRIMARY KEY,
    business_id       uuid NOT NULL,
    estimate_id       uuid NOT NULL REFERENCES estimates ON DELETE CASCADE,
    kind              text NOT NULL,
    text              text,
    media_path        text,
    duration_sec      integer,
    waveform          jsonb,
    transcript        text,
    transcript_status text,
    label             text,
    value             numeric(10, 3),
    unit              text,
    show_on_proposal  boolean NOT NULL,
    upload_state      text NOT NULL,
    created_at        timestamptz NOT NULL,
    sync_sequence     bigint NOT NULL
);
CREATE INDEX ON captures (business_id, sync_sequence);
CREATE INDEX ON captures (estimate_id);

CREATE TABLE room_scans (
    id              uuid PRIMARY KEY,
    business_id     uuid NOT NULL,
    estimate_id     uuid NOT NULL REFERENCES estimates ON DELETE CASCADE,
    capture_id      uuid NOT NULL REFERENCES captures ON DELETE CASCADE,
    name            text NOT NULL,
    length_ft       numeric(8, 4) NOT NULL,
    width_ft        numeric(8, 4) NOT NULL,
    height_ft       numeric(8, 4) NOT NULL,
    floor_area_sqft numeric(10, 2) NOT NULL,
    wall_area_sqft  numeric(10, 2) NOT NULL,
    openings        integer NOT NULL,
    sync_sequence   bigint NOT NULL
);
CREATE INDEX ON room_scans (business_id, sync_sequence);
CREATE INDEX ON room_scans (estimate_id);
CREATE INDEX ON room_scans (capture_id);

CREATE TABLE generations (
    id            uuid PRIMARY KEY,
    business_id   uuid NOT NULL,
    estimate_id   uuid NOT NULL REFERENCES estimates ON DELETE CASCADE,
    merge_mode    text NOT NULL,
    status        text NOT NULL,
    step          text,
    error_code    text,
    created_at    timestamptz NOT NULL,
    finished_at   timestamptz,
    sync_sequence bigint NOT NULL
);
CREATE INDEX ON generations (business_id, sync_sequence);
CREATE INDEX ON generations (estimate_id);

CREATE TABLE proposals (
    public_token text PRIMARY KEY,
    business_id  uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    estimate_id  uuid NOT NULL REFERENCES estimates ON DELETE CASCADE,
    version      integer NOT NULL,
    content      jsonb NOT NULL,
    logo_path    text,
    pdf_path     text NOT NULL,
    sender_email text NOT NULL,
    sent_at      timestamptz NOT NULL,
    UNIQUE (estimate_id, version)
);
CREATE INDEX ON proposals (business_id, logo_path);

-- estimate_id has no foreign key: a payment request outlives its estimate.
CREATE TABLE payment_requests (
    id               uuid PRIMARY KEY,
    business_id      uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    estimate_id      uuid NOT NULL,
    estimate_version integer NOT NULL,
    estimate_deleted boolean NOT NULL,
    amount_kind      text NOT NULL,
    deposit_pct      numeric(6, 3),
    is_balance       boolean NOT NULL,
    base_amount      numeric(10, 2) NOT NULL,
    fee_payer        text NOT NULL,
    fee_amount       numeric(10, 2) NOT NULL,
    client_charge    numeric(10, 2) NOT NULL,
    net_payout       numeric(10, 2) NOT NULL,
    card_fee_pct     numeric(6, 3) NOT NULL,
    card_fee_fixed   numeric(10, 2) NOT NULL,
    bank_fee_pct     numeric(6, 3) NOT NULL,
    bank_fee_cap     numeric(10, 2) NOT NULL,
    fee_breakdowns   jsonb NOT NULL,
    methods          jsonb NOT NULL,
    status           text NOT NULL,
    paid_method      text,
    refunded_amount  numeric(10, 2) NOT NULL,
    failure_reason   text,
    delivery_channel text NOT NULL,
    provider_ref     text NOT NULL,
    link_url         text NOT NULL,
    created_at       timestamptz NOT NULL,
    paid_at          timestamptz,
    sync_sequence    bigint NOT NULL
);
CREATE INDEX ON payment_requests (business_id, sync_sequence);
CREATE INDEX ON payment_requests (estimate_id);

CREATE TABLE timeline_events (
    id                 uuid PRIMARY KEY,
    business_id        uuid NOT NULL,
    estimate_id        uuid NOT NULL REFERENCES estimates ON DELETE CASCADE,
    estimate_version   integer NOT NULL,
    kind               text NOT NULL,
    occurred_at        timestamptz NOT NULL,
    payment_request_id uuid,
    delivery_channel   text,
    amount             numeric(10, 2),
    detail             text,
    sync_sequence      bigint NOT NULL
);
CREATE INDEX ON timeline_events (business_id, sync_sequence);
CREATE INDEX ON timeline_events (estimate_id);

CREATE TABLE deletions (
    business_id   uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    entity        text NOT NULL,
    id            uuid NOT NULL,
    sync_sequence bigint NOT NULL,
    PRIMARY KEY (business_id, entity, id)
);
CREATE INDEX ON deletions (business_id, sync_sequence);

-- +goose Down
DROP TABLE deletions, timeline_events, payment_requests, proposals, generations, room_scans,
    captures, line_items, estimates, price_items, clients, invitations, members, businesses,
    jobs, rate_limits, sign_in_codes, users;
