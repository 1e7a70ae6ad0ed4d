openapi: 3.0.3
info:
  title: Roadseal API
  version: 1.0.0
  description: |
    Accounts, backup, receipts and share links for the Roadseal dashcam.
    Every error is an `application/problem+json` document with a stable `code`.
    A JSON body is at most 1 MiB. Unknown JSON fields are ignored.
security:
  - sessionToken: []

paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an email account and a session.
      description: 409 `email_already_registered`; 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: signIn
      summary: Create a session from an email and a password.
      description: 401 `invalid_credentials`, also for an unknown email; 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Create a session, and the account at first use, from a Google ID token.
      description: >
        401 `invalid_credentials`; 409 `email_already_registered` when another account has the
        email; 429 `rate_limited`; 503 `google_sign_in_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mail an eight-digit one-time code, in the account's locale.
      description: 429 `rate_limited`; 503 `service_unavailable` when the server has no mail configuration.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          description: Accepted, whether or not the account exists.
        default: { $ref: '#/components/responses/Error' }

  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with the mailed code, and revoke every other session.
      description: 400 `invalid_reset_code` for a wrong, used or expired code; 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the current session.
      responses:
        '204':
          description: Revoked.
        default: { $ref: '#/components/responses/Error' }

  /account:
    get:
      operationId: getAccount
      summary: Get the user with storage use and quota.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      summary: Change the locale.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the account with all of its blobs and records.
      description: 401 `invalid_credentials` leaves the session valid; 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Reauthentication' }
      responses:
        '204':
          description: Everything is deleted.
        default: { $ref: '#/components/responses/Error' }

  /uploads:
    post:
      operationId: createUpload
      summary: Start the upload of a segment, or get the one already started.
      description: >
        Needs no link. 409 `upload_conflict` when the segment has an upload of another hash or
        size; 410 `segment_deleted`; 507 `quota_exceeded`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UploadRequest' }
      responses:
        '200':
          description: The upload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Error' }

  /uploads/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getUpload
      summary: Get an upload's progress.
      description: 404 `not_found`, also after 30 days without progress; 410 `segment_deleted`.
      responses:
        '200':
          description: The upload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Error' }

  /uploads/{id}/blocks/{n}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: n
        in: path
        required: true
        description: The block index, from 0.
        schema: { type: integer, minimum: 0, maximum: 63 }
    put:
      operationId: writeBlock
      summary: Store one block durably.
      description: >
        A block already stored changes nothing. 400 `invalid_request` for a wrong length or an
        index past `totalBlocks`; 409 `block_out_of_order` past `blocksDone`; 410 `segment_deleted`.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The upload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Error' }

  /uploads/{id}/complete:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: completeUpload
      summary: Compare the received bytes with the declared hash. Repeatable.
      description: >
        409 `upload_incomplete`; 409 `hash_mismatch`, which resets `blocksDone` to 0;
        410 `segment_deleted`.
      responses:
        '200':
          description: The completed upload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Error' }

  /chains/{chainId}/links:
    parameters:
      - name: chainId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Uuid' }
    post:
      operationId: appendLinks
      summary: Append consecutive links atomically, and get a receipt for each.
      description: >
        Links already stored return their original receipts. 404 `not_found` for another user's
        chain; 409 `chain_gap` with `head`; 409 `chain_fork` when a link contradicts a stored one;
        422 `link_hash_mismatch`; 429 `rate_limited` past 50,000 new links a day.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkBatch' }
      responses:
        '200':
          description: One receipt for each link, in order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceiptList' }
        default: { $ref: '#/components/responses/Error' }

  /receipt-keys:
    get:
      operationId: listReceiptKeys
      summary: List the public keys that sign receipts, retired keys included.
      security: []
      responses:
        '200':
          description: The keys.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceiptKeyList' }
        default: { $ref: '#/components/responses/Error' }

  /segments:
    get:
      operationId: listSegments
      summary: List every linked segment, with or without a video, ordered by chain and sequence.
      parameters:
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string, maxLength: 64 }
        - name: limit
          in: query
          description: The page size, 100 when absent.
          schema: { type: integer, minimum: 1, maximum: 200 }
        - name: tripId
          in: query
          description: Lists only this trip.
          schema: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SegmentPage' }
        default: { $ref: '#/components/responses/Error' }

  /segments/delete-unprotected:
    post:
      operationId: deleteUnprotectedSegments
      summary: Delete old videos from the backup, except protected ones and those of active shares.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeleteUnprotectedRequest' }
      responses:
        '200':
          description: What was deleted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeleteUnprotectedResult' }
        default: { $ref: '#/components/responses/Error' }

  /segments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putSegmentMetadata
      summary: Store a linked segment's reported fields, impact events and GPS samples.
      description: >
        404 `not_found` until the segment's link is stored; 410 `segment_deleted`;
        422 `gps_digest_mismatch`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SegmentMetadata' }
      responses:
        '204':
          description: Stored.
        default: { $ref: '#/components/responses/Error' }

  /segments/{id}/content:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getSegmentContent
      summary: Download the video of a completed upload. Supports `Range`.
      description: 404 `not_found` without a completed upload; 410 `segment_deleted`.
      responses:
        '200': { $ref: '#/components/responses/Video' }
        '206': { $ref: '#/components/responses/VideoRange' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSegmentContent
      summary: Delete the video and the GPS samples, and keep the link. Repeatable.
      description: >
        Later writes for the segment answer 410 `segment_deleted`. 404 `not_found` when the
        segment has neither a link nor an upload.
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Error' }

  /shares:
    post:
      operationId: createShare
      summary: Create an expiring link to consecutive segments of one trip.
      description: >
        Segments reported as pruned, deleted or missing need no video. 409, checked in this order:
        `share_links_missing`, `share_metadata_missing`, `share_uploads_pending`,
        `share_has_no_video`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareRequest' }
      responses:
        '201':
          description: The share, with the only copy of its URL.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedShare' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listShares
      summary: List the user's shares, newest first, expired and revoked ones included.
      responses:
        '200':
          description: The shares.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareList' }
        default: { $ref: '#/components/responses/Error' }

  /shares/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeShare
      summary: Revoke a share. Repeatable.
      responses:
        '204':
          description: Revoked.
        default: { $ref: '#/components/responses/Error' }

  /shared:
    get:
      operationId: getSharedEvidence
      summary: Get a share's expiry and the videos that it serves.
      description: 404 `share_not_found`; 410 `share_revoked`; 410 `share_expired`.
      security:
        - shareToken: []
      responses:
        '200':
          description: The share as a reviewer sees it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedEvidence' }
        default: { $ref: '#/components/responses/Error' }

  /shared/manifest:
    get:
      operationId: getSharedManifest
      summary: Get a share's manifest.
      description: 404 `share_not_found`; 410 `share_revoked`; 410 `share_expired`.
      security:
        - shareToken: []
      responses:
        '200':
          description: The manifest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Manifest' }
        default: { $ref: '#/components/responses/Error' }

  /shared/videos/{index}:
    parameters:
      - name: index
        in: path
        required: true
        description: The segment's index within its trip.
        schema: { $ref: '#/components/schemas/SegmentIndex' }
    get:
      operationId: getSharedVideo
      summary: Download a shared video whose hash matches its link. Supports `Range`.
      description: >
        404 `not_found` when the share has no such video; 404 `share_not_found`;
        410 `share_revoked`; 410 `share_expired`.
      security:
        - shareToken: []
      responses:
        '200': { $ref: '#/components/responses/Video' }
        '206': { $ref: '#/components/responses/VideoRange' }
        default: { $ref: '#/components/responses/Error' }

  /announcements:
    get:
      operationId: listAnnouncements
      summary: List the latest 100 announcements, newest first.
      parameters:
        - name: Accept-Language
          in: header
          description: Selects the translation; English when none matches.
          schema: { type: string, maxLength: 1024 }
      responses:
        '200':
          description: The announcements.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Announcement' }
        default: { $ref: '#/components/responses/Error' }

  /healthz:
    get:
      operationId: checkHealth
      summary: Check that the database answers.
      description: 503 `service_unavailable`.
      security: []
      responses:
        '200':
          description: The database answers.
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      description: A session's `token`. A missing, expired or revoked one is 401 `unauthorized`.
    shareToken:
      type: http
      scheme: bearer
      description: The fragment of a share's URL.

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }

  responses:
    Error:
      description: An error. Status 429 carries `Retry-After`, in seconds.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Video:
      description: The whole video.
      content:
        application/octet-stream:
          schema: { type: string, format: binary }
    VideoRange:
      description: The requested range of the video.
      content:
        application/octet-stream:
          schema: { type: string, format: binary }

  schemas:
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - request_too_large
        - request_timeout
        - unsupported_media_type
        - method_not_allowed
        - not_found
        - unauthorized
        - invalid_credentials
        - invalid_reset_code
        - email_already_registered
        - google_sign_in_unavailable
        - rate_limited
        - quota_exceeded
        - upload_conflict
        - upload_incomplete
        - block_out_of_order
        - hash_mismatch
        - link_hash_mismatch
        - chain_gap
        - chain_fork
        - gps_digest_mismatch
        - segment_deleted
        - share_links_missing
        - share_metadata_missing
        - share_uploads_pending
        - share_has_no_video
        - share_not_found
        - share_revoked
        - share_expired
        - service_unavailable
        - internal_error
    Problem:
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail:
          type: string
          description: Technical English, for logs. Clients translate `code`.
        field:
          type: string
          description: >
            The invalid input: a dotted JSON path such as `links.0.sha256`, a parameter name,
            or `body`.
        head: { $ref: '#/components/schemas/ChainHead' }
    ChainHead:
      type: object
      description: >
        The last stored link, on `chain_gap`; resend from the next sequence. Absent when the
        server holds no link of the chain: resend from 0.
      required: [sequence, linkHash]
      properties:
        sequence: { $ref: '#/components/schemas/Sequence' }
        linkHash: { $ref: '#/components/schemas/Sha256' }

    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Sha256:
      type: string
      pattern: '^[0-9a-f]{64}$'
    Timestamp:
      type: string
      description: UTC with exactly three fraction digits.
      format: timestamp
      example: '2027-01-09T08:41:00.120Z'
    SegmentIndex:
      type: integer
      description: The position within a trip, from 0.
      minimum: 0
      maximum: 2147483647
    Sequence:
      type: integer
      description: The position within a chain, from 0.
      minimum: 0
      maximum: 2147483647
    Locale:
      type: string
      enum: [en, ko, ja, es]
    Email:
      type: string
      description: Trimmed and case-insensitive.
      minLength: 1
      maxLength: 320
    NewPassword:
      type: string
      minLength: 8
      maxLength: 256
    Password:
      type: string
      minLength: 1
      maxLength: 256
    IdToken:
      type: string
      minLength: 1
      maxLength: 8192

    SignUpRequest:
      type: object
      required: [email, password, locale]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        locale: { $ref: '#/components/schemas/Locale' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    GoogleSignInRequest:
      type: object
      required: [idToken, locale]
      properties:
        idToken: { $ref: '#/components/schemas/IdToken' }
        locale: { $ref: '#/components/schemas/Locale' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          type: string
          description: Eight digits. Spaces and hyphens are ignored.
          minLength: 1
          maxLength: 32
        password: { $ref: '#/components/schemas/NewPassword' }
    Provider:
      type: string
      enum: [email, google]
    User:
      type: object
      required: [id, email, provider, locale, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        provider: { $ref: '#/components/schemas/Provider' }
        locale: { $ref: '#/components/schemas/Locale' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Account:
      allOf:
        - $ref: '#/components/schemas/User'
        - type: object
          required: [storageUsedBytes, quotaBytes]
          properties:
            storageUsedBytes:
              type: integer
              format: int64
              description: Includes the sizes that unfinished uploads reserve.
            quotaBytes:
              type: integer
              format: int64
              description: The last tenth is only for protected segments.
    AccountUpdate:
      type: object
      required: [locale]
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
    Reauthentication:
      type: object
      description: The password of an email account, or for a Google account an ID token at most 10 minutes old.
      properties:
        password: { $ref: '#/components/schemas/Password' }
        idToken: { $ref: '#/components/schemas/IdToken' }

    UploadRequest:
      type: object
      required: [segmentId, sizeBytes, sha256]
      properties:
        segmentId: { $ref: '#/components/schemas/Uuid' }
        sizeBytes: { type: integer, format: int64, minimum: 1, maximum: 268435456 }
        sha256: { $ref: '#/components/schemas/Sha256' }
        isProtected: { type: boolean }
    UploadState:
      type: string
      enum: [uploading, completed]
    Upload:
      type: object
      required: [id, blockSize, totalBlocks, blocksDone, state]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        blockSize: { type: integer }
        totalBlocks: { type: integer }
        blocksDone: { type: integer }
        state: { $ref: '#/components/schemas/UploadState' }

    Link:
      type: object
      required:
        [
          id,
          tripId,
          index,
          sequence,
          startedAt,
          durationMs,
          sha256,
          gpsDigest,
          prevLinkHash,
          linkHash,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        tripId: { $ref: '#/components/schemas/Uuid' }
        index: { $ref: '#/components/schemas/SegmentIndex' }
        sequence: { $ref: '#/components/schemas/Sequence' }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        durationMs: { type: integer, minimum: 0, maximum: 2147483647 }
        sha256: { $ref: '#/components/schemas/Sha256' }
        gpsDigest: { $ref: '#/components/schemas/Sha256' }
        prevLinkHash: { $ref: '#/components/schemas/Sha256' }
        linkHash: { $ref: '#/components/schemas/Sha256' }
    LinkBatch:
      type: object
      required: [links]
      properties:
        links:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/Link' }
    Receipt:
      type: object
      required: [keyId, receivedAt, signature]
      properties:
        keyId: { type: string }
        receivedAt: { $ref: '#/components/schemas/Timestamp' }
        signature: { type: string }
    LinkReceipt:
      allOf:
        - $ref: '#/components/schemas/Receipt'
        - type: object
          required: [sequence]
          properties:
            sequence: { $ref: '#/components/schemas/Sequence' }
    ReceiptList:
      type: object
      required: [receipts]
      properties:
        receipts:
          type: array
          items: { $ref: '#/components/schemas/LinkReceipt' }
    ReceiptKey:
      type: object
      required: [keyId, publicKey]
      properties:
        keyId: { type: string }
        publicKey: { type: string }
    ReceiptKeyList:
      type: object
      required: [keys]
      properties:
        keys:
          type: array
          items: { $ref: '#/components/schemas/ReceiptKey' }

    SegmentState:
      type: string
      enum: [sealed, pruned, deleted, missing]
    Camera:
      type: string
      enum: [front, rear]
    ProtectReason:
      type: string
      nullable: true
      enum: [impact, manual, null]
    FileExtension:
      type: string
      enum: [mp4, mov]
    UtcOffsetMinutes:
      type: integer
      minimum: -720
      maximum: 840
    GpsSample:
      type: object
      required: [t, lat, lon, speedMps, accuracyM]
      properties:
        t: { $ref: '#/components/schemas/Timestamp' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        speedMps: { type: number, format: double, nullable: true }
        accuracyM: { type: number, format: double, nullable: true }
    ImpactEvent:
      type: object
      required: [id, t, peakG, segmentIds]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        t: { $ref: '#/components/schemas/Timestamp' }
        peakG: { type: number, format: double, minimum: 0 }
        segmentIds:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/Uuid' }
    SegmentMetadata:
      type: object
      description: What the phone reports about a segment. Only `gpsSamples` is covered by the link.
      required:
        - state
        - sizeBytes
        - camera
        - hasAudio
        - protectReason
        - fileExtension
        - utcOffsetMinutes
        - impactEvents
        - gpsSamples
      properties:
        state: { $ref: '#/components/schemas/SegmentState' }
        sizeBytes: { type: integer, format: int64, minimum: 0, maximum: 9007199254740991 }
        camera: { $ref: '#/components/schemas/Camera' }
        hasAudio: { type: boolean }
        protectReason: { $ref: '#/components/schemas/ProtectReason' }
        fileExtension: { $ref: '#/components/schemas/FileExtension' }
        utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
        impactEvents:
          type: array
          description: The events that involve this segment.
          maxItems: 100
          items: { $ref: '#/components/schemas/ImpactEvent' }
        gpsSamples:
          type: array
          description: >
            The sealed samples, in ascending `t`. In a request, null keeps the stored samples.
            In a response, null means never sent, or deleted.
          nullable: true
          maxItems: 600
          items: { $ref: '#/components/schemas/GpsSample' }
    ContentState:
      type: string
      description: >
        `available` is a completed upload whose hash matches the link; `none` covers a video that
        was never uploaded and an unfinished upload.
      enum: [none, available, deleted]
    BackupSegment:
      type: object
      required: [chainId, link, receipt, contentState]
      properties:
        chainId: { $ref: '#/components/schemas/Uuid' }
        link: { $ref: '#/components/schemas/Link' }
        receipt: { $ref: '#/components/schemas/Receipt' }
        contentState: { $ref: '#/components/schemas/ContentState' }
        metadata: { $ref: '#/components/schemas/SegmentMetadata' }
    SegmentPage:
      type: object
      required: [segments, nextCursor]
      properties:
        segments:
          type: array
          items: { $ref: '#/components/schemas/BackupSegment' }
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
    DeleteUnprotectedRequest:
      type: object
      required: [olderThanDays]
      properties:
        olderThanDays:
          type: integer
          description: Measured from the segment's start, or from its upload when it has no link.
          minimum: 0
          maximum: 3650
    DeleteUnprotectedResult:
      type: object
      required: [segmentIds, freedBytes]
      properties:
        segmentIds:
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
        freedBytes: { type: integer, format: int64 }

    ShareRequest:
      type: object
      description: The range is inclusive and holds at most 5,000 segments.
      required: [tripId, firstIndex, lastIndex, expiresInDays]
      properties:
        tripId: { $ref: '#/components/schemas/Uuid' }
        firstIndex: { $ref: '#/components/schemas/SegmentIndex' }
        lastIndex: { $ref: '#/components/schemas/SegmentIndex' }
        expiresInDays: { type: integer, enum: [7, 30, 90] }
    ShareStatus:
      type: string
      enum: [active, expired, revoked]
    Share:
      type: object
      required:
        [id, tripId, firstIndex, lastIndex, startedAt, endedAt, createdAt, expiresAt, status]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        tripId: { $ref: '#/components/schemas/Uuid' }
        firstIndex: { $ref: '#/components/schemas/SegmentIndex' }
        lastIndex: { $ref: '#/components/schemas/SegmentIndex' }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        endedAt: { $ref: '#/components/schemas/Timestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        status: { $ref: '#/components/schemas/ShareStatus' }
    CreatedShare:
      type: object
      required: [share, url]
      properties:
        share: { $ref: '#/components/schemas/Share' }
        url:
          type: string
          description: '`PUBLIC_URL/verify#<token>`. The server stores only the hash of the token.'
    ShareList:
      type: object
      required: [shares]
      properties:
        shares:
          type: array
          items: { $ref: '#/components/schemas/Share' }
    SharedVideo:
      type: object
      required: [index, fileName, sizeBytes]
      properties:
        index: { $ref: '#/components/schemas/SegmentIndex' }
        fileName: { type: string, example: clip-0001.mp4 }
        sizeBytes: { type: integer, format: int64 }
    SharedEvidence:
      type: object
      required: [expiresAt, videos]
      properties:
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        videos:
          type: array
          items: { $ref: '#/components/schemas/SharedVideo' }
    ManifestSegment:
      allOf:
        - $ref: '#/components/schemas/Link'
        - type: object
          required: [state, sizeBytes, camera, hasAudio, protectReason, gpsSamples, receipt]
          properties:
            state: { $ref: '#/components/schemas/SegmentState' }
            sizeBytes: { type: integer, format: int64 }
            camera: { $ref: '#/components/schemas/Camera' }
            hasAudio: { type: boolean }
            protectReason: { $ref: '#/components/schemas/ProtectReason' }
            gpsSamples:
              type: array
              description: Null for a segment shared without its video.
              nullable: true
              items: { $ref: '#/components/schemas/GpsSample' }
            receipt: { $ref: '#/components/schemas/Receipt' }
    ManifestImpactEvent:
      type: object
      required: [t, peakG, segmentIds]
      properties:
        t: { $ref: '#/components/schemas/Timestamp' }
        peakG: { type: number, format: double }
        segmentIds:
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
    Manifest:
      type: object
      required: [format, chainId, exportedAt, utcOffsetMinutes, segments, impactEvents]
      properties:
        format: { type: string, enum: [roadseal.manifest.v1] }
        chainId: { $ref: '#/components/schemas/Uuid' }
        exportedAt: { $ref: '#/components/schemas/Timestamp' }
        utcOffsetMinutes: { $ref: '#/components/schemas/UtcOffsetMinutes' }
        segments:
          type: array
          items: { $ref: '#/components/schemas/ManifestSegment' }
        impactEvents:
          type: array
          items: { $ref: '#/components/schemas/ManifestImpactEvent' }

    Announcement:
      type: object
      required: [id, title, body, publishedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        title: { type: string }
        body: { type: string }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
