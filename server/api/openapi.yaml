openapi: 3.0.3
info:
  title: Chalkline API
  version: 1.1.0
  description: |
    The API of the phone app. Amounts are JSON numbers in US dollars. The client's
    pages (`/p/…`) and the processor's webhook are not part of this contract.

    An operation needs a member of a business, unless its `x-access` is `user` (anyone
    signed in) or `owner`, or its `security` is empty.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers 200 once PostgreSQL and Redis answer.
      security: []
      responses:
        '200': { description: Healthy. }
        default: { $ref: '#/components/responses/Failure' }

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: E-mails a six-digit code, valid for 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '204': { description: Queued whether or not the account exists. }
        default: { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationInput' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getAccount
      x-access: user
      summary: The signed-in user and the server's capabilities. Works before Business Setup.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }

  /me/deletion:
    post:
      operationId: deleteAccount
      x-access: user
      summary: Deletes the account. An owner's deletion removes the business and requires its name.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletionInput' }
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }

  /business:
    post:
      operationId: createBusiness
      x-access: user
      summary: Creates a business owned by the signed-in user. The session token stays valid.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BusinessInput' }
      responses:
        '201': { $ref: '#/components/responses/BusinessResult' }
        default: { $ref: '#/components/responses/Failure' }

  /business/fee-policy:
    put:
      operationId: updateFeePolicy
      x-access: owner
      summary: Sets who covers the credit card fee by default. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FeePolicyInput' }
      responses:
        '200': { $ref: '#/components/responses/BusinessResult' }
        default: { $ref: '#/components/responses/Failure' }

  /business/logo:
    get:
      operationId: getLogo
      summary: The logo file. `Business.logoPath` changes with every upload.
      responses:
        '200': { $ref: '#/components/responses/FileResult' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: uploadLogo
      x-access: owner
      summary: Replaces the logo with a JPEG or PNG. Owner only.
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '200': { $ref: '#/components/responses/BusinessResult' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteLogo
      x-access: owner
      summary: Removes the logo. Owner only.
      responses:
        '200': { $ref: '#/components/responses/BusinessResult' }
        default: { $ref: '#/components/responses/Failure' }

  /business/payout-onboarding:
    post:
      operationId: startPayoutOnboarding
      x-access: owner
      summary: Creates a single-use link to the processor's onboarding. Owner only.
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayoutOnboarding' }
        default: { $ref: '#/components/responses/Failure' }

  /business/payout-status:
    post:
      operationId: refreshPayoutStatus
      summary: Reads `payoutReady` from the processor.
      responses:
        '200': { $ref: '#/components/responses/BusinessResult' }
        default: { $ref: '#/components/responses/Failure' }

  /invitations:
    get:
      operationId: listInvitations
      x-access: user
      summary: The invitations addressed to the signed-in user.
      responses:
        '200':
          description: The invitations.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ReceivedInvitation' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInvitation
      x-access: owner
      summary: Invites an e-mail address to the business. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '201':
          description: Invited.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    delete:
      operationId: deleteInvitation
      x-access: owner
      summary: Withdraws an invitation. Owner only.
      responses:
        '204': { description: Withdrawn. }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/{id}/accept:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: acceptInvitation
      x-access: user
      summary: Joins the inviting business as a member.
      responses:
        '200': { $ref: '#/components/responses/BusinessResult' }
        default: { $ref: '#/components/responses/Failure' }

  /members/{id}:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    delete:
      operationId: removeMember
      x-access: owner
      summary: Removes a member, who loses access at once. Owner only.
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Failure' }

  /sync:
    get:
      operationId: pullChanges
      summary: The records changed after `since`, in pages of about 2,000.
      parameters:
        - name: since
          in: query
          required: true
          description: The `cursor` of the previous pull, or 0 for everything.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResult' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: pushChanges
      summary: Applies queued changes in order. Each change succeeds or fails on its own.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushInput' }
      responses:
        '200':
          description: One result per change, in the same order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResult' }
        default: { $ref: '#/components/responses/Failure' }

  /ws:
    get:
      operationId: openLiveUpdates
      summary: A WebSocket of `LiveUpdate` messages. The first one carries the current cursor.
      responses:
        '101':
          description: Upgraded.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveUpdate' }
        default: { $ref: '#/components/responses/Failure' }

  /media/{captureId}:
    parameters:
      - name: captureId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    get:
      operationId: getMedia
      summary: The file of a voice, photo or document capture.
      responses:
        '200': { $ref: '#/components/responses/FileResult' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: uploadMedia
      summary: Stores the file of a capture that has been pushed. Safe to retry.
      requestBody: { $ref: '#/components/requestBodies/FileUpload' }
      responses:
        '200':
          description: Stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredMedia' }
        default: { $ref: '#/components/responses/Failure' }

  /captures/{id}/transcribe:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: retryTranscription
      summary: Queues the transcription of a voice note again. The result arrives by sync.
      responses:
        '204': { description: Queued. }
        default: { $ref: '#/components/responses/Failure' }

  /estimates/{id}/generate:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: generateEstimate
      summary: Drafts the scope and line items from the captures, and waits for the result.
      description: |
        The same `generationId` again waits for the same job. Progress and the result also
        arrive by sync, as a `Generation`. Answers 422 after two invalid outputs and 503
        when the model is unreachable.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GenerationInput' }
      responses:
        '200':
          description: The draft's scope and line items after the generation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GeneratedEstimate' }
        default: { $ref: '#/components/responses/Failure' }

  /generations/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: cancelGeneration
      summary: Cancels a generation that has not finished. A finished one is left as it is.
      responses:
        '204': { description: No longer running. }
        default: { $ref: '#/components/responses/Failure' }

  /estimates/{id}/send:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: sendEstimate
      summary: Stores an immutable copy of the draft and, for `email`, mails its link.
      description: Answers 409 `proposal_outdated` if the estimate, its client or the business changed after `cursor`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [deliveryChannel, cursor, pdf]
              properties:
                deliveryChannel:
                  { $ref: '#/components/schemas/DeliveryChannel' }
                cursor: { type: integer, format: int64 }
                pdf: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/EstimateResult' }
        default: { $ref: '#/components/responses/Failure' }

  /estimates/{id}/resend:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: resendEstimate
      summary: Delivers the link of a sent or viewed estimate again, to the client's current address.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResendInput' }
      responses:
        '200': { $ref: '#/components/responses/EstimateResult' }
        default: { $ref: '#/components/responses/Failure' }

  /estimates/{id}/revise:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: reviseEstimate
      summary: Returns the estimate to draft as its next version, with a new link.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RevisionInput' }
      responses:
        '200': { $ref: '#/components/responses/EstimateResult' }
        default: { $ref: '#/components/responses/Failure' }

  /payment-requests/preview:
    post:
      operationId: previewPaymentRequest
      summary: The amounts that a request would have. Changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentPreviewInput' }
      responses:
        '200':
          description: The preview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentPreview' }
        default: { $ref: '#/components/responses/Failure' }

  /payment-requests:
    post:
      operationId: createPaymentRequest
      summary: Requests a payment, and e-mails its link if the client has an address.
      description: |
        The same `id` again returns the same record. Answers 409 `preview_changed` if
        `expectedClientCharge` or `expectedRemainingAmount` no longer holds, and 409
        `fee_not_disclosed` if a member would pass on a fee that the proposal did not mention.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequestInput' }
      responses:
        '201': { $ref: '#/components/responses/PaymentRequestResult' }
        default: { $ref: '#/components/responses/Failure' }

  /payment-requests/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/RecordId' }]
    post:
      operationId: cancelPaymentRequest
      summary: Cancels a `requested` request. Answers 409 if money has moved.
      responses:
        '200': { $ref: '#/components/responses/PaymentRequestResult' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }

  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary }

  responses:
    Failure:
      description: A refusal or a fault.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    FileResult:
      description: The file.
      content:
        '*/*':
          schema: { type: string, format: binary }
    BusinessResult:
      description: The business.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Business' }
    EstimateResult:
      description: The estimate.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Estimate' }
    PaymentRequestResult:
      description: The payment request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PaymentRequest' }

  schemas:
    Id: { type: string, format: uuid }

    Decimal:
      type: number
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }

    FeePayer:
      type: string
      x-go-type: model.FeePayer
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [contractor, client]

    Role:
      type: string
      x-go-type: model.Role
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [owner, member]

    Unit:
      type: string
      x-go-type: model.Unit
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [ea, sqft, lf, hr, sqyd]

    EstimateStatus:
      type: string
      x-go-type: model.EstimateStatus
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [draft, sent, viewed, accepted, declined, expired]

    DeliveryChannel:
      type: string
      x-go-type: model.DeliveryChannel
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [email, sms]

    CaptureKind:
      type: string
      x-go-type: model.CaptureKind
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [text, voice, photo, document, room, measure]

    UploadState:
      description: The server reports `local` while it lacks the file of a capture, and otherwise `done`.
      type: string
      x-go-type: model.UploadState
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [local, uploading, done, failed]

    TranscriptStatus:
      description: The status is `unavailable` on a server without a transcriber.
      type: string
      x-go-type: model.TranscriptStatus
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [pending, done, failed, unavailable]

    AmountKind:
      type: string
      x-go-type: model.AmountKind
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [full, deposit, fixed]

    PaymentMethod:
      type: string
      x-go-type: model.PaymentMethod
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [card, bank_debit]

    FundingMethod:
      type: string
      x-go-type: model.FundingMethod
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [credit_card, debit_card, bank_debit]

    PaymentStatus:
      type: string
      x-go-type: model.PaymentStatus
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [requested, processing, paid, failed, canceled, refunded]

    TimelineEventKind:
      type: string
      x-go-type: model.TimelineEventKind
      x-go-type-import: { path: chalkline/server/internal/model }
      enum:
        [
          created,
          sent,
          resent,
          delivery_failed,
          viewed,
          accepted,
          declined,
          expired,
          revised,
          payment_requested,
          payment_processing,
          payment_paid,
          payment_failed,
          payment_canceled,
          payment_partially_refunded,
          payment_refunded,
        ]

    MergeMode:
      type: string
      x-go-type: model.MergeMode
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [replace, append]

    GenerationStatus:
      type: string
      x-go-type: model.GenerationStatus
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [queued, running, succeeded, failed, canceled]

    GenerationStep:
      type: string
      x-go-type: model.GenerationStep
      x-go-type-import: { path: chalkline/server/internal/model }
      enum: [transcribing, drafting, checking]

    Entity:
      type: string
      x-go-type: model.Entity
      x-go-type-import: { path: chalkline/server/internal/model }
      enum:
        [
          business,
          member,
          invitation,
          client,
          estimate,
          lineItem,
          capture,
          roomScan,
          priceItem,
          generation,
        ]

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - validation_failed
        - body_too_large
        - route_not_found
        - not_found
        - unauthorized
        - owner_only
        - membership_revoked
        - business_required
        - internal_error
        - service_unavailable
        - invalid_code
        - too_many_attempts
        - code_limit_exceeded
        - email_limit_exceeded
        - generation_limit_exceeded
        - already_in_business
        - already_member
        - owner_not_removable
        - business_name_mismatch
        - business_mismatch
        - cursor_ahead
        - read_only_field
        - record_deleted
        - record_changed
        - parent_not_found
        - client_has_estimates
        - line_item_limit_exceeded
        - capture_limit_exceeded
        - photo_limit_exceeded
        - total_limit_exceeded
        - file_too_large
        - image_too_large
        - unsupported_file_type
        - voice_note_too_long
        - estimate_not_draft
        - estimate_changed
        - estimate_not_sent
        - estimate_has_payment
        - proposal_outdated
        - proposal_expired
        - proposal_decided
        - no_line_items
        - client_contact_missing
        - discount_exceeds_subtotal
        - valid_until_passed
        - upload_pending
        - assistant_disabled
        - assistant_unavailable
        - assistant_output_invalid
        - transcription_disabled
        - transcription_failed
        - no_captures
        - generation_in_progress
        - generation_canceled
        - draft_changed
        - payments_disabled
        - processor_unavailable
        - payout_not_ready
        - estimate_not_accepted
        - amount_exceeds_remaining
        - amount_below_minimum
        - amount_above_maximum
        - preview_changed
        - fee_not_disclosed
        - payment_in_progress
        - payment_not_cancelable
        - invalid_signature

    Error:
      type: object
      x-go-type: apperror.Error
      x-go-type-import: { path: chalkline/server/internal/apperror }
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical text that names the parameter and its value.
          type: string
        fields:
          description: The rule that each named field broke.
          type: object
          additionalProperties:
            type: string
            enum:
              [
                required,
                invalid,
                too_long,
                too_small,
                too_large,
                too_precise,
                read_only,
              ]

    EmailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }

    VerificationInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, maxLength: 20 }

    Session:
      type: object
      additionalProperties: false
      required: [token, firstSignIn]
      properties:
        token: { type: string }
        firstSignIn:
          description: True while the user belongs to no business.
          type: boolean

    Account:
      type: object
      additionalProperties: false
      required:
        [
          userId,
          email,
          businessId,
          role,
          paymentsEnabled,
          assistantEnabled,
          transcriptionEnabled,
          cardFeePct,
          cardFeeFixed,
          bankFeePct,
          bankFeeCap,
        ]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        businessId:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Id' }]
        role:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Role' }]
        paymentsEnabled: { type: boolean }
        assistantEnabled: { type: boolean }
        transcriptionEnabled: { type: boolean }
        cardFeePct: { $ref: '#/components/schemas/Decimal' }
        cardFeeFixed: { $ref: '#/components/schemas/Decimal' }
        bankFeePct: { $ref: '#/components/schemas/Decimal' }
        bankFeeCap: { $ref: '#/components/schemas/Decimal' }

    AccountDeletionInput:
      type: object
      additionalProperties: false
      properties:
        businessName: { type: string, maxLength: 200 }

    BusinessInput:
      type: object
      additionalProperties: false
      required: [name, phone, timeZone]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        phone: { type: string, minLength: 1, maxLength: 40 }
        licenseNo: { type: string, maxLength: 200, nullable: true }
        taxRatePct:
          description: From 0 to 25.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        feePayer: { $ref: '#/components/schemas/FeePayer' }
        termsText: { type: string, maxLength: 20000 }
        timeZone:
          description: An IANA time zone name.
          type: string
          minLength: 1
          maxLength: 64

    FeePolicyInput:
      type: object
      additionalProperties: false
      required: [feePayer]
      properties:
        feePayer: { $ref: '#/components/schemas/FeePayer' }

    PayoutOnboarding:
      type: object
      additionalProperties: false
      required: [url, returnUrl]
      properties:
        url: { type: string }
        returnUrl:
          description: The page that the processor opens when the user leaves onboarding.
          type: string

    ReceivedInvitation:
      type: object
      additionalProperties: false
      required: [id, businessName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        businessName: { type: string }

    StoredMedia:
      type: object
      additionalProperties: false
      required: [mediaPath]
      properties:
        mediaPath: { type: string }

    ResendInput:
      type: object
      additionalProperties: false
      required: [deliveryChannel]
      properties:
        deliveryChannel: { $ref: '#/components/schemas/DeliveryChannel' }

    RevisionInput:
      type: object
      additionalProperties: false
      required: [expectedStatus, expectedVersion]
      properties:
        expectedStatus: { $ref: '#/components/schemas/EstimateStatus' }
        expectedVersion: { type: integer }

    GenerationInput:
      type: object
      additionalProperties: false
      required: [generationId, mergeMode]
      properties:
        generationId: { $ref: '#/components/schemas/Id' }
        mergeMode: { $ref: '#/components/schemas/MergeMode' }

    GeneratedEstimate:
      type: object
      additionalProperties: false
      required: [scopeText, lineItems]
      properties:
        scopeText: { type: string }
        lineItems:
          type: array
          items: { $ref: '#/components/schemas/LineItem' }

    PaymentPreviewInput:
      type: object
      additionalProperties: false
      required: [estimateId, amountKind, methods]
      properties:
        estimateId: { $ref: '#/components/schemas/Id' }
        amountKind: { $ref: '#/components/schemas/AmountKind' }
        depositPct:
          description: From 10 to 100. Required for `deposit`.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        fixedAmount:
          description: Required for `fixed`.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        methods:
          type: array
          minItems: 1
          uniqueItems: true
          items: { $ref: '#/components/schemas/PaymentMethod' }
        feePayer:
          description: Defaults to the fee policy. Only the owner may differ from it.
          allOf: [{ $ref: '#/components/schemas/FeePayer' }]

    PaymentRequestInput:
      type: object
      additionalProperties: false
      required:
        [
          id,
          estimateId,
          amountKind,
          methods,
          expectedClientCharge,
          expectedRemainingAmount,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        estimateId: { $ref: '#/components/schemas/Id' }
        amountKind: { $ref: '#/components/schemas/AmountKind' }
        depositPct:
          description: From 10 to 100. Required for `deposit`.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        fixedAmount:
          description: Required for `fixed`.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        methods:
          type: array
          minItems: 1
          uniqueItems: true
          items: { $ref: '#/components/schemas/PaymentMethod' }
        feePayer:
          description: Defaults to the fee policy. Only the owner may differ from it.
          allOf: [{ $ref: '#/components/schemas/FeePayer' }]
        expectedClientCharge: { $ref: '#/components/schemas/Decimal' }
        expectedRemainingAmount: { $ref: '#/components/schemas/Decimal' }
        expectedNetPayout:
          description: The preview's `netPayout`. Catches a change of rates that leaves the charge the same.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]

    FeeBreakdown:
      type: object
      x-go-type: model.FeeBreakdown
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required: [method, feePayer, feeAmount, clientCharge, netPayout]
      properties:
        method: { $ref: '#/components/schemas/FundingMethod' }
        feePayer: { $ref: '#/components/schemas/FeePayer' }
        feeAmount: { $ref: '#/components/schemas/Decimal' }
        clientCharge: { $ref: '#/components/schemas/Decimal' }
        netPayout: { $ref: '#/components/schemas/Decimal' }

    PaymentPreview:
      type: object
      additionalProperties: false
      required:
        [
          baseAmount,
          feePayer,
          feeAmount,
          clientCharge,
          netPayout,
          remainingAmount,
          feeBreakdowns,
        ]
      properties:
        baseAmount: { $ref: '#/components/schemas/Decimal' }
        feePayer: { $ref: '#/components/schemas/FeePayer' }
        feeAmount: { $ref: '#/components/schemas/Decimal' }
        clientCharge: { $ref: '#/components/schemas/Decimal' }
        netPayout: { $ref: '#/components/schemas/Decimal' }
        remainingAmount:
          description: What was unrequested before this request.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        feeBreakdowns:
          type: array
          items: { $ref: '#/components/schemas/FeeBreakdown' }

    Business:
      type: object
      x-go-type: model.Business
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          name,
          logoPath,
          phone,
          licenseNo,
          taxRatePct,
          currency,
          timeZone,
          termsText,
          feePayer,
          cardFeePct,
          cardFeeFixed,
          bankFeePct,
          bankFeeCap,
          payoutAccountId,
          payoutReady,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        logoPath: { type: string, nullable: true }
        phone: { type: string }
        licenseNo: { type: string, nullable: true }
        taxRatePct: { $ref: '#/components/schemas/Decimal' }
        currency: { type: string, enum: [USD] }
        timeZone: { type: string }
        termsText: { type: string }
        feePayer: { $ref: '#/components/schemas/FeePayer' }
        cardFeePct: { $ref: '#/components/schemas/Decimal' }
        cardFeeFixed: { $ref: '#/components/schemas/Decimal' }
        bankFeePct: { $ref: '#/components/schemas/Decimal' }
        bankFeeCap: { $ref: '#/components/schemas/Decimal' }
        payoutAccountId: { type: string, nullable: true }
        payoutReady: { type: boolean }
        createdAt: { type: string, format: date-time }

    Member:
      type: object
      x-go-type: model.Member
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required: [id, businessId, authUserId, email, role, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        businessId: { $ref: '#/components/schemas/Id' }
        authUserId: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        createdAt: { type: string, format: date-time }

    Invitation:
      type: object
      x-go-type: model.Invitation
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required: [id, businessId, email, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        businessId: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        createdAt: { type: string, format: date-time }

    Client:
      type: object
      x-go-type: model.Client
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          businessId,
          name,
          email,
          phone,
          jobAddress,
          notes,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        businessId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        email: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        jobAddress: { type: string, nullable: true }
        notes: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    Estimate:
      type: object
      x-go-type: model.Estimate
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          businessId,
          clientId,
          number,
          version,
          title,
          scopeText,
          status,
          discountAmt,
          taxRatePct,
          subtotal,
          taxAmt,
          total,
          validUntil,
          sentAt,
          viewedAt,
          decidedAt,
          acceptedByName,
          declineReason,
          publicToken,
          proposalUrl,
          pdfPath,
          feeDisclosed,
          nextFollowUpAt,
          createdBy,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        businessId: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/Id' }
        number: { type: integer }
        version: { type: integer }
        title: { type: string }
        scopeText: { type: string }
        status: { $ref: '#/components/schemas/EstimateStatus' }
        discountAmt: { $ref: '#/components/schemas/Decimal' }
        taxRatePct: { $ref: '#/components/schemas/Decimal' }
        subtotal: { $ref: '#/components/schemas/Decimal' }
        taxAmt: { $ref: '#/components/schemas/Decimal' }
        total: { $ref: '#/components/schemas/Decimal' }
        validUntil: { type: string, format: date }
        sentAt: { type: string, format: date-time, nullable: true }
        viewedAt: { type: string, format: date-time, nullable: true }
        decidedAt: { type: string, format: date-time, nullable: true }
        acceptedByName: { type: string, nullable: true }
        declineReason: { type: string, nullable: true }
        publicToken: { type: string }
        proposalUrl:
          description: The client's page, once sent. With `?preview=1` it records no view and no decision.
          type: string
          nullable: true
        pdfPath: { type: string, nullable: true }
        feeDisclosed:
          description: Whether the sent proposal says that a credit card fee applies.
          type: boolean
        nextFollowUpAt: { type: string, format: date-time, nullable: true }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    LineItem:
      type: object
      x-go-type: model.LineItem
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          estimateId,
          position,
          description,
          qty,
          unit,
          unitPrice,
          category,
          lineTotal,
          aiUnsure,
          unsureReason,
          quantitySource,
          priceItemId,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        estimateId: { $ref: '#/components/schemas/Id' }
        position:
          description: Sort key. Positions are spaced apart, so that a move changes one line.
          type: integer
        description: { type: string }
        qty: { $ref: '#/components/schemas/Decimal' }
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice: { $ref: '#/components/schemas/Decimal' }
        category: { type: string }
        lineTotal: { $ref: '#/components/schemas/Decimal' }
        aiUnsure: { type: boolean }
        unsureReason: { type: string, nullable: true }
        quantitySource:
          description: How `qty` follows from measurements, in the contractor's words.
          type: string
          nullable: true
        priceItemId:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Id' }]

    Capture:
      type: object
      x-go-type: model.Capture
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          estimateId,
          kind,
          text,
          mediaPath,
          durationSec,
          waveform,
          transcript,
          transcriptStatus,
          label,
          value,
          unit,
          showOnProposal,
          uploadState,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        estimateId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/CaptureKind' }
        text: { type: string, nullable: true }
        mediaPath: { type: string, nullable: true }
        durationSec: { type: integer, nullable: true }
        waveform:
          type: array
          nullable: true
          items: { type: integer }
        transcript: { type: string, nullable: true }
        transcriptStatus:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/TranscriptStatus' }]
        label: { type: string, nullable: true }
        value:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        unit:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Unit' }]
        showOnProposal: { type: boolean }
        uploadState: { $ref: '#/components/schemas/UploadState' }
        createdAt: { type: string, format: date-time }

    RoomScan:
      type: object
      x-go-type: model.RoomScan
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          estimateId,
          captureId,
          name,
          lengthFt,
          widthFt,
          heightFt,
          floorAreaSqft,
          wallAreaSqft,
          openings,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        estimateId: { $ref: '#/components/schemas/Id' }
        captureId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        lengthFt: { $ref: '#/components/schemas/Decimal' }
        widthFt: { $ref: '#/components/schemas/Decimal' }
        heightFt: { $ref: '#/components/schemas/Decimal' }
        floorAreaSqft: { $ref: '#/components/schemas/Decimal' }
        wallAreaSqft: { $ref: '#/components/schemas/Decimal' }
        openings: { type: integer }

    PriceItem:
      type: object
      x-go-type: model.PriceItem
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required: [id, businessId, name, unit, unitPrice, category]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        businessId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice: { $ref: '#/components/schemas/Decimal' }
        category: { type: string }

    PaymentRequest:
      type: object
      x-go-type: model.PaymentRequest
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          estimateId,
          estimateVersion,
          amountKind,
          depositPct,
          isBalance,
          baseAmount,
          feePayer,
          feeAmount,
          clientCharge,
          netPayout,
          cardFeePct,
          cardFeeFixed,
          bankFeePct,
          bankFeeCap,
          feeBreakdowns,
          methods,
          status,
          paidMethod,
          refundedAmount,
          failureReason,
          deliveryChannel,
          providerRef,
          linkUrl,
          createdAt,
          paidAt,
          failedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        estimateId: { $ref: '#/components/schemas/Id' }
        estimateVersion: { type: integer }
        amountKind: { $ref: '#/components/schemas/AmountKind' }
        depositPct:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        isBalance:
          description: True for a `full` request that is less than the estimate's total.
          type: boolean
        baseAmount: { $ref: '#/components/schemas/Decimal' }
        feePayer: { $ref: '#/components/schemas/FeePayer' }
        feeAmount: { $ref: '#/components/schemas/Decimal' }
        clientCharge: { $ref: '#/components/schemas/Decimal' }
        netPayout: { $ref: '#/components/schemas/Decimal' }
        cardFeePct: { $ref: '#/components/schemas/Decimal' }
        cardFeeFixed: { $ref: '#/components/schemas/Decimal' }
        bankFeePct: { $ref: '#/components/schemas/Decimal' }
        bankFeeCap: { $ref: '#/components/schemas/Decimal' }
        feeBreakdowns:
          description: The preview at creation. A payment does not change it.
          type: array
          items: { $ref: '#/components/schemas/FeeBreakdown' }
        methods:
          type: array
          items: { $ref: '#/components/schemas/PaymentMethod' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        paidMethod:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/FundingMethod' }]
        refundedAmount: { $ref: '#/components/schemas/Decimal' }
        failureReason: { type: string, nullable: true }
        deliveryChannel:
          description: With `sms` the phone delivers the link.
          allOf: [{ $ref: '#/components/schemas/DeliveryChannel' }]
        providerRef: { type: string }
        linkUrl: { type: string }
        createdAt: { type: string, format: date-time }
        paidAt: { type: string, format: date-time, nullable: true }
        failedAt: { type: string, format: date-time, nullable: true }

    TimelineEvent:
      type: object
      x-go-type: model.TimelineEvent
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          estimateId,
          estimateVersion,
          kind,
          occurredAt,
          paymentRequestId,
          deliveryChannel,
          amount,
          detail,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        estimateId: { $ref: '#/components/schemas/Id' }
        estimateVersion: { type: integer }
        kind: { $ref: '#/components/schemas/TimelineEventKind' }
        occurredAt: { type: string, format: date-time }
        paymentRequestId:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Id' }]
        deliveryChannel:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/DeliveryChannel' }]
        amount:
          description: The net payout of a payment, or the amount of a refund.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        detail:
          description: The accepting name, the decline or failure reason, or the address mailed.
          type: string
          nullable: true

    Generation:
      type: object
      x-go-type: model.Generation
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required:
        [
          id,
          estimateId,
          mergeMode,
          status,
          step,
          errorCode,
          createdAt,
          finishedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        estimateId: { $ref: '#/components/schemas/Id' }
        mergeMode: { $ref: '#/components/schemas/MergeMode' }
        status: { $ref: '#/components/schemas/GenerationStatus' }
        step:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/GenerationStep' }]
        errorCode:
          description: An `ErrorCode`, when `status` is `failed`.
          type: string
          nullable: true
        createdAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time, nullable: true }

    Deletion:
      description: Deleting an estimate also deletes its line items, captures, room scans, payment requests, timeline events and generations from the phone; deleting a capture, its room scan.
      type: object
      x-go-type: model.Deletion
      x-go-type-import: { path: chalkline/server/internal/model }
      additionalProperties: false
      required: [entity, id]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        id: { $ref: '#/components/schemas/Id' }

    PullResult:
      type: object
      additionalProperties: false
      required:
        [
          business,
          members,
          invitations,
          clients,
          estimates,
          lineItems,
          captures,
          roomScans,
          priceItems,
          paymentRequests,
          timelineEvents,
          generations,
          deletions,
          cursor,
          latestCursor,
          hasMore,
        ]
      properties:
        business:
          description: Null when it has not changed.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Business' }]
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        invitations:
          type: array
          items: { $ref: '#/components/schemas/Invitation' }
        clients:
          type: array
          items: { $ref: '#/components/schemas/Client' }
        estimates:
          type: array
          items: { $ref: '#/components/schemas/Estimate' }
        lineItems:
          type: array
          items: { $ref: '#/components/schemas/LineItem' }
        captures:
          type: array
          items: { $ref: '#/components/schemas/Capture' }
        roomScans:
          type: array
          items: { $ref: '#/components/schemas/RoomScan' }
        priceItems:
          type: array
          items: { $ref: '#/components/schemas/PriceItem' }
        paymentRequests:
          type: array
          items: { $ref: '#/components/schemas/PaymentRequest' }
        timelineEvents:
          type: array
          items: { $ref: '#/components/schemas/TimelineEvent' }
        generations:
          type: array
          items: { $ref: '#/components/schemas/Generation' }
        deletions:
          type: array
          items: { $ref: '#/components/schemas/Deletion' }
        cursor: { type: integer, format: int64 }
        latestCursor:
          description: The cursor of the last page, for showing progress.
          type: integer
          format: int64
        hasMore: { type: boolean }

    LiveUpdate:
      type: object
      additionalProperties: false
      required: [cursor]
      properties:
        cursor:
          description: The latest cursor of the business. A phone that is behind it pulls.
          type: integer
          format: int64

    PushInput:
      type: object
      additionalProperties: false
      required: [businessId, changes]
      properties:
        businessId: { $ref: '#/components/schemas/Id' }
        changes:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Change' }

    Change:
      type: object
      additionalProperties: false
      required: [changeId, entity, id, operation]
      properties:
        changeId: { $ref: '#/components/schemas/Id' }
        entity:
          {
            type: string,
            enum:
              [
                client,
                estimate,
                lineItem,
                capture,
                roomScan,
                priceItem,
                business,
              ],
          }
        id: { $ref: '#/components/schemas/Id' }
        operation: { type: string, enum: [create, update, delete] }
        fields:
          description: Values that match the entity's `…Fields` schema. A mismatch fails this change alone.
          type: object
          additionalProperties: true
        baseFields:
          description: The values that the phone saw before an update; for deleting an estimate, its `status` and `version`.
          type: object
          additionalProperties: true
        baseCursor:
          description: >-
            For a deletion, the cursor that the phone had pulled to when its user confirmed it. The
            deletion fails with `record_changed` if the record, or one inside it, was created or
            edited after that cursor. Without `baseCursor` it is not checked.
          type: integer
          format: int64
          minimum: 0
        baseChangeIds:
          description: The phone's own changes that `baseCursor` may not include. They do not fail the deletion.
          type: array
          items: { $ref: '#/components/schemas/Id' }

    PushResult:
      type: object
      additionalProperties: false
      required: [results, cursor]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/ChangeResult' }
        cursor:
          description: A pull that reaches this cursor includes every applied change.
          type: integer
          format: int64

    ChangeResult:
      type: object
      additionalProperties: false
      required: [changeId, statusCode, overwrittenFields]
      properties:
        changeId: { $ref: '#/components/schemas/Id' }
        statusCode:
          description: The change's own HTTP status, 200 when applied.
          type: integer
        error: { $ref: '#/components/schemas/Error' }
        overwrittenFields:
          type: array
          items: { $ref: '#/components/schemas/OverwrittenField' }

    OverwrittenField:
      type: object
      additionalProperties: false
      required: [field, previousValue]
      properties:
        field: { type: string }
        previousValue: { nullable: true }

    # The fields that sync may write, and their limits. The server validates changes against
    # these schemas, and the app's forms read the same limits from src/domain/limits.gen.json.
    # `x-decimal-places` is the most decimals that a number may have.

    BusinessFields:
      description: Update only, by the owner.
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        phone: { type: string, minLength: 1, maxLength: 40 }
        licenseNo: { type: string, maxLength: 200, nullable: true }
        taxRatePct:
          { type: number, minimum: 0, maximum: 25, x-decimal-places: 3 }
        termsText: { type: string, maxLength: 20000 }
        timeZone: { type: string, minLength: 1, maxLength: 64 }

    ClientFields:
      description: A client needs `name`, and `email` or `phone`.
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, maxLength: 254, nullable: true }
        phone: { type: string, maxLength: 40, nullable: true }
        jobAddress: { type: string, maxLength: 500, nullable: true }
        notes: { type: string, maxLength: 20000, nullable: true }

    EstimateFields:
      description: Creation needs `clientId` and `title`.
      type: object
      additionalProperties: false
      properties:
        clientId: { $ref: '#/components/schemas/Id' }
        title: { type: string, minLength: 1, maxLength: 200 }
        scopeText: { type: string, maxLength: 20000 }
        discountAmt:
          {
            type: number,
            minimum: 0,
            maximum: 99999999.99,
            x-decimal-places: 2,
          }
        taxRatePct:
          { type: number, minimum: 0, maximum: 25, x-decimal-places: 3 }
        validUntil: { type: string, format: date }
        nextFollowUpAt: { type: string, format: date-time, nullable: true }

    LineItemFields:
      description: Creation needs `estimateId`, which never changes, `description`, `qty`, `unit` and `unitPrice`.
      type: object
      additionalProperties: false
      properties:
        estimateId: { $ref: '#/components/schemas/Id' }
        position: { type: integer, minimum: -2000000000, maximum: 2000000000 }
        description: { type: string, minLength: 1, maxLength: 6000 }
        qty:
          {
            type: number,
            minimum: 0.001,
            maximum: 9999999.999,
            x-decimal-places: 3,
          }
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice:
          {
            type: number,
            minimum: 0,
            maximum: 99999999.99,
            x-decimal-places: 2,
          }
        category: { type: string, maxLength: 200 }
        aiUnsure: { type: boolean }
        unsureReason: { type: string, maxLength: 500, nullable: true }
        quantitySource: { type: string, maxLength: 6000, nullable: true }
        priceItemId:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Id' }]

    CaptureFields:
      description: Creation needs `estimateId` and `kind`, which never change.
      type: object
      additionalProperties: false
      properties:
        estimateId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/CaptureKind' }
        text: { type: string, maxLength: 20000, nullable: true }
        durationSec: { type: integer, minimum: 0, maximum: 600, nullable: true }
        waveform:
          {
            type: array,
            maxItems: 64,
            items: { type: integer, minimum: 0, maximum: 100 },
            nullable: true,
          }
        transcript: { type: string, maxLength: 20000, nullable: true }
        label: { type: string, maxLength: 200, nullable: true }
        value:
          {
            type: number,
            minimum: 0.001,
            maximum: 9999999.999,
            x-decimal-places: 3,
            nullable: true,
          }
        unit:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Unit' }]
        showOnProposal: { type: boolean }
        createdAt: { type: string, format: date-time }

    RoomScanFields:
      description: Creation needs every field. `captureId` never changes. The server derives `estimateId` and the areas.
      type: object
      additionalProperties: false
      properties:
        captureId: { $ref: '#/components/schemas/Id' }
        name: { type: string, minLength: 1, maxLength: 200 }
        lengthFt:
          { type: number, minimum: 0.01, maximum: 1000, x-decimal-places: 4 }
        widthFt:
          { type: number, minimum: 0.01, maximum: 1000, x-decimal-places: 4 }
        heightFt:
          { type: number, minimum: 0.01, maximum: 1000, x-decimal-places: 4 }
        openings: { type: integer, minimum: 0, maximum: 100 }

    PriceItemFields:
      description: Creation needs `name`, `unit` and `unitPrice`.
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice:
          {
            type: number,
            minimum: 0,
            maximum: 99999999.99,
            x-decimal-places: 2,
          }
        category: { type: string, maxLength: 200 }
