package: apiserver
output: server.gen.go
generate:
  echo5-server: true
  strict-server: true
additional-imports:
  - package: roadseal/server/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
