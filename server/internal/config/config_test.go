package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/config"
)

func buildEnvironment(name, value string) map[string]string {
	environment := map[string]string{
		"PUBLIC_URL": "https://api.example.com/", "DATABASE_URL": "postgres://db", "REDIS_URL": "redis://cache",
		"JWT_SECRET": strings.Repeat("s", 32), "SMTP_HOST": "smtp", "SMTP_FROM": "a@example.com", "MEDIA_DIRECTORY": "/data",
	}
	environment[name] = value
	return environment
}

func TestLoadAppliesDefaultsAndParsesLists(t *testing.T) {
	loaded, err := config.Load(buildEnvironment("TRUSTED_PROXIES", "192.0.2.0/24,2001:db8::/32"))

	require.NoError(t, err)
	assert.Equal(t, "https://api.example.com", loaded.PublicURL)
	assert.Equal(t, "starttls", loaded.SMTP.Security)
	assert.Len(t, loaded.TrustedProxies, 2)
}

func TestLoadNamesTheInvalidSetting(t *testing.T) {
	for _, invalid := range [][2]string{
		{"JWT_SECRET", ""}, {"JWT_SECRET", "short"}, {"PUBLIC_URL", "api.example.com"}, {"MEDIA_DIRECTORY", ""},
		{"S3_ENDPOINT", "https://s3.example.com"}, {"SMTP_SECURITY", "ssl"}, {"CARD_FEE_PCT", "100"}, {"CARD_FEE_FIXED", "0.305"},
	} {
		_, err := config.Load(buildEnvironment(invalid[0], invalid[1]))
		assert.ErrorContains(t, err, invalid[0])
	}
}
