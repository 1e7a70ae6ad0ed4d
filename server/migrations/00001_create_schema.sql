-- +goose Up
CREATE TABLE users (
    id                  uuid PRIMARY KEY,
    email               text NOT NULL CONSTRAINT users_email_key UNIQUE,
    password_hash       text,
    google_subject      text UNIQUE,
    locale              text NOT NULL,
    storage_used_bytes  bigint NOT NULL DEFAULT 0 CHECK (storage_used_bytes >= 0),
    -- A running count, so that the daily link limit never scans the links table.
    link_count_date     date,
    link_count          integer NOT NULL DEFAULT 0,
    deletion_started_at timestamptz,
    created_at          timestamptz NOT NULL,
    CHECK ((password_hash IS NULL) <> (google_subject IS NULL))
);

CREATE TABLE sessions (
    token_hash   bytea PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE reset_codes (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE receipt_keys (
    key_id     text PRIMARY KEY,
    public_key text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- started_at and received_at hold the exact text that was hashed and signed. The format has a
-- fixed width, so byte order is time order.
CREATE TABLE links (
    chain_id       uuid NOT NULL,
    sequence       integer NOT NULL,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id             uuid NOT NULL,
    trip_id        uuid NOT NULL,
    index          integer NOT NULL,
    started_at     text COLLATE "C" NOT NULL,
    duration_ms    integer NOT NULL,
    sha256         text NOT NULL,
    gps_digest     text NOT NULL,
    prev_link_hash text NOT NULL,
    link_hash      text NOT NULL,
    key_id         text NOT NULL,
    received_at    text COLLATE "C" NOT NULL,
    signature      text NOT NULL,
    PRIMARY KEY (chain_id, sequence),
    UNIQUE (user_id, id)
);
CREATE INDEX ON links (user_id, chain_id, sequence);
CREATE INDEX ON links (user_id, trip_id, index);

CREATE TABLE segment_metadata (
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    segment_id         uuid NOT NULL,
    state              text NOT NULL,
    size_bytes         bigint NOT NULL,
    camera             text NOT NULL,
    has_audio          boolean NOT NULL,
    protect_reason     text,
    file_extension     text NOT NULL,
    utc_offset_minutes integer NOT NULL,
    impact_events      jsonb NOT NULL,
    gps_samples        jsonb,
    PRIMARY KEY (user_id, segment_id)
);

CREATE TABLE uploads (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    segment_id   uuid NOT NULL,
    size_bytes   bigint NOT NULL,
    sha256       text NOT NULL,
    is_protected boolean NOT NULL,
    state        text NOT NULL CHECK (state IN ('uploading', 'completed', 'deleted')),
    -- The blob key of each stored block, in order, and the SHA-256 state after those blocks.
    block_keys   jsonb NOT NULL,
    hash_state   bytea NOT NULL,
    created_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL,
    UNIQUE (user_id, segment_id)
);
-- Completed and deleted rows accumulate, so the indexes of deletion and cleanup leave them out.
CREATE INDEX ON uploads (user_id) WHERE state = 'uploading';
CREATE INDEX ON uploads (id) WHERE state = 'deleted' AND block_keys <> '[]';

CREATE TABLE tombstones (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    segment_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, segment_id)
);

CREATE TABLE unreferenced_blocks (
    key           text PRIMARY KEY,
    first_seen_at timestamptz NOT NULL,
    last_seen_at  timestamptz NOT NULL
);

CREATE TABLE shares (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash     bytea NOT NULL UNIQUE,
    trip_id        uuid NOT NULL,
    first_index    integer NOT NULL,
    last_index     integer NOT NULL,
    chain_id       uuid NOT NULL,
    first_sequence integer NOT NULL,
    last_sequence  integer NOT NULL,
    started_at     timestamptz NOT NULL,
    ended_at       timestamptz NOT NULL,
    created_at     timestamptz NOT NULL,
    expires_at     timestamptz NOT NULL,
    revoked_at     timestamptz
);
CREATE INDEX ON shares (user_id, created_at);

CREATE TABLE announcements (
    id           uuid PRIMARY KEY,
    translations jsonb NOT NULL,
    published_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE announcements, shares, unreferenced_blocks, tombstones, uploads, segment_metadata,
    links, receipt_keys, rate_limits, reset_codes, sessions, users;
