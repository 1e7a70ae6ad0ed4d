version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - intrange
    - misspell
    - nilerr
    - noctx
    - revive
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usetesting
  settings:
    depguard:
      rules:
        echo-only-in-httpapi:
          files: ['**/internal/**', '!**/internal/httpapi/**']
          deny:
            - pkg: github.com/labstack/echo
              desc: services do not know about HTTP
        no-sql-in-httpapi:
          files: ['**/internal/httpapi/**']
          deny:
            - pkg: gorm.io
              desc: queries belong in a service
            - pkg: database/sql
              desc: queries belong in a service
        no-test-support-in-server:
          files:
            - '$all'
            - '!$test'
            - '!**/cmd/roadseal-bench/**'
          deny:
            - pkg: roadseal/server/internal/apiclient
              desc: only tests and benchmarks use it
            - pkg: roadseal/server/internal/blob/tempbucket
              desc: only tests use it
            - pkg: roadseal/server/internal/database/tempdb
              desc: only tests and benchmarks use it
    errcheck:
      exclude-functions:
        - fmt.Fprintf
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [roadseal/server]
