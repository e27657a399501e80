version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - nolintlint
    - revive
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    generated: lax
    presets:
      - std-error-handling
  settings:
    misspell:
      locale: US
    depguard:
      # Imports point one way. Each layer allows the layers below it, and tests may import anything.
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: chalkline/server/dev
              desc: production code must work with dev/ deleted
        foundation:
          list-mode: lax
          files:
            - '**/internal/config/**'
            - '**/internal/model/**'
            - '**/internal/money/**'
            - '**/internal/apperror/**'
            - '!$test'
          deny: &other-layers
            - pkg: chalkline/server/internal
              desc: a package may import only the layers below its own
        storage:
          list-mode: lax
          files:
            - '**/internal/database/**'
            - '**/internal/validation/**'
            - '!$test'
          allow:
            - chalkline/server/internal/config
            - chalkline/server/internal/model
            - chalkline/server/internal/money
            - chalkline/server/internal/apperror
          deny: *other-layers
        infrastructure:
          list-mode: lax
          files:
            - '**/internal/mail/**'
            - '**/internal/media/**'
            - '**/internal/queue/**'
            - '**/internal/realtime/**'
            - '**/internal/cleanup/**'
            - '!$test'
          allow:
            - chalkline/server/internal/config
            - chalkline/server/internal/model
            - chalkline/server/internal/money
            - chalkline/server/internal/apperror
            - chalkline/server/internal/database
            - chalkline/server/internal/validation
            - chalkline/server/internal/mail
            - chalkline/server/internal/media
            - chalkline/server/internal/queue
            - chalkline/server/internal/realtime
            - chalkline/server/internal/cleanup
          deny: *other-layers
        business:
          list-mode: lax
          files:
            - '**/internal/business/**'
            - '!$test'
          allow:
            - chalkline/server/internal/config
            - chalkline/server/internal/model
            - chalkline/server/internal/money
            - chalkline/server/internal/apperror
            - chalkline/server/internal/database
            - chalkline/server/internal/validation
            - chalkline/server/internal/mail
            - chalkline/server/internal/media
            - chalkline/server/internal/queue
            - chalkline/server/internal/realtime
            - chalkline/server/internal/cleanup
          deny: *other-layers
        auth:
          list-mode: lax
          files:
            - '**/internal/auth/**'
            - '!$test'
          allow:
            - chalkline/server/internal/config
            - chalkline/server/internal/model
            - chalkline/server/internal/money
            - chalkline/server/internal/apperror
            - chalkline/server/internal/database
            - chalkline/server/internal/validation
            - chalkline/server/internal/mail
            - chalkline/server/internal/media
            - chalkline/server/internal/queue
            - chalkline/server/internal/realtime
            - chalkline/server/internal/cleanup
            - chalkline/server/internal/business
          deny: *other-layers
        payment:
          list-mode: lax
          files:
            - '**/internal/payment/**'
            - '!$test'
          allow:
            - chalkline/server/internal/config
            - chalkline/server/internal/model
            - chalkline/server/internal/money
            - chalkline/server/internal/apperror
            - chalkline/server/internal/database
            - chalkline/server/internal/validation
            - chalkline/server/internal/mail
            - chalkline/server/internal/media
            - chalkline/server/internal/queue
            - chalkline/server/internal/realtime
            - chalkline/server/internal/cleanup
            - chalkline/server/internal/business
            - chalkline/server/internal/auth
            - chalkline/server/internal/payment
          deny: *other-layers
        estimate:
          list-mode: lax
          files:
            - '**/internal/estimate/**'
            - '**/internal/account/**'
            - '!$test'
          allow:
            - chalkline/server/internal/config
            - chalkline/server/internal/model
            - chalkline/server/internal/money
            - chalkline/server/internal/apperror
            - chalkline/server/internal/database
            - chalkline/server/internal/validation
            - chalkline/server/internal/mail
            - chalkline/server/internal/media
            - chalkline/server/internal/queue
            - chalkline/server/internal/realtime
            - chalkline/server/internal/cleanup
            - chalkline/server/internal/business
            - chalkline/server/internal/auth
            - chalkline/server/internal/payment
          deny: *other-layers
        features:
          list-mode: lax
          files:
            - '**/internal/datasync/**'
            - '**/internal/assistant/**'
            - '!$test'
          allow:
            - chalkline/server/internal/config
            - chalkline/server/internal/model
            - chalkline/server/internal/money
            - chalkline/server/internal/apperror
            - chalkline/server/internal/database
            - chalkline/server/internal/validation
            - chalkline/server/internal/mail
            - chalkline/server/internal/media
            - chalkline/server/internal/queue
            - chalkline/server/internal/realtime
            - chalkline/server/internal/cleanup
            - chalkline/server/internal/business
            - chalkline/server/internal/auth
            - chalkline/server/internal/payment
            - chalkline/server/internal/estimate
            - chalkline/server/internal/account
          deny: *other-layers
        transport:
          list-mode: lax
          files:
            - '**/internal/httpapi/**'
            - '**/internal/clientpage/**'
            - '**/internal/worker/**'
            - '!$test'
          allow:
            - chalkline/server/internal/config
            - chalkline/server/internal/model
            - chalkline/server/internal/money
            - chalkline/server/internal/apperror
            - chalkline/server/internal/database
            - chalkline/server/internal/validation
            - chalkline/server/internal/mail
            - chalkline/server/internal/media
            - chalkline/server/internal/queue
            - chalkline/server/internal/realtime
            - chalkline/server/internal/cleanup
            - chalkline/server/internal/business
            - chalkline/server/internal/auth
            - chalkline/server/internal/payment
            - chalkline/server/internal/estimate
            - chalkline/server/internal/account
            - chalkline/server/internal/datasync
            - chalkline/server/internal/assistant
          deny: *other-layers

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - chalkline/server

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
