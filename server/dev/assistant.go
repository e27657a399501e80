package main

import "chalkline/server/internal/app"

// useFixedAssistant hands in the stand-in for each model server that has no configured URL.
func useFixedAssistant(*app.Options) {}
