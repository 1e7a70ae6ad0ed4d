// Package apiserver holds the Echo routes and the handler interface generated from the OpenAPI
// contract. It is separate from package api so that services use the models without importing Echo.
package apiserver

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../openapi.yaml
