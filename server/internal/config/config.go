// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/shopspring/decimal"
)

const minJWTSecretLength = 32

// Config holds every setting. docs/deployment.md describes them.
type Config struct {
	Host      string `env:"HOST"`
	Port      int    `env:"PORT" envDefault:"8080"`
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`

	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string `env:"REDIS_URL,notEmpty"`
	// RedisNamespace prefixes queue and channel names, so that deployments can share a Redis.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"chalkline"`

	JWTSecret         string        `env:"JWT_SECRET,notEmpty"`
	CodesPerIPPerHour int           `env:"CODES_PER_IP_PER_HOUR" envDefault:"60"`
	SweepInterval     time.Duration `env:"SWEEP_INTERVAL" envDefault:"15s"`
	ShutdownTimeout   time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"10s"`

	MediaDirectory string   `env:"MEDIA_DIRECTORY"`
	S3             S3       `envPrefix:"S3_"`
	SMTP           SMTP     `envPrefix:"SMTP_"`
	Assistant      Endpoint `envPrefix:"ASSISTANT_"`
	Transcription  Endpoint `envPrefix:"TRANSCRIPTION_"`
	FeeRates       FeeRates
}

// SMTP is the outgoing mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	// Security is "starttls", "tls" or "none".
	Security string `env:"SECURITY" envDefault:"starttls"`
	From     string `env:"FROM,notEmpty"`
}

// S3 is an S3-compatible object store. It is used when Endpoint is set.
type S3 struct {
	// Endpoint is a URL, such as https://s3.example.com.
	Endpoint  string `env:"ENDPOINT"`
	Region    string `env:"REGION"`
	Bucket    string `env:"BUCKET"`
	AccessKey string `env:"ACCESS_KEY"`
	SecretKey string `env:"SECRET_KEY"`
}

// Endpoint is a model server. The feature is off when URL is empty.
type Endpoint struct {
	URL    string `env:"URL"`
	Model  string `env:"MODEL"`
	APIKey string `env:"API_KEY"`
}

// FeeRates are the payment processor's rates. The type converts to model.FeeRates.
type FeeRates struct {
	CardFeePct   decimal.Decimal `env:"CARD_FEE_PCT" envDefault:"2.9"`
	CardFeeFixed decimal.Decimal `env:"CARD_FEE_FIXED" envDefault:"0.30"`
	BankFeePct   decimal.Decimal `env:"BANK_FEE_PCT" envDefault:"0.8"`
	BankFeeCap   decimal.Decimal `env:"BANK_FEE_CAP" envDefault:"5.00"`
}

// Load parses and checks the settings in environment, a map of variable names to values.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, errors.Join(config.listViolations()...)
}

func (c Config) listViolations() []error {
	var violations []error
	require := func(holds bool, format string, args ...any) {
		if !holds {
			violations = append(violations, fmt.Errorf(format, args...))
		}
	}
	requireRate := func(name string, rate decimal.Decimal, decimalPlaces int32) {
		require(!rate.IsNegative() && rate.LessThan(decimal.NewFromInt(100)) && rate.Equal(rate.Truncate(decimalPlaces)),
			"%s is %s, expected at least 0 and less than 100, with at most %d decimal places", name, rate, decimalPlaces)
	}

	publicURL, err := url.Parse(c.PublicURL)
	require(err == nil && publicURL.Host != "" && publicURL.Path == "" && (publicURL.Scheme == "http" || publicURL.Scheme == "https"),
		"PUBLIC_URL is %q, expected an http or https URL without a path", c.PublicURL)
	require(len(c.JWTSecret) >= minJWTSecretLength,
		"JWT_SECRET has %d characters, expected at least %d", len(c.JWTSecret), minJWTSecretLength)
	require(c.DatabaseMaxConnections >= 2, "DATABASE_MAX_CONNECTIONS is %d, expected at least 2", c.DatabaseMaxConnections)
	require(c.SweepInterval > 0, "SWEEP_INTERVAL is %s, expected a positive duration", c.SweepInterval)
	require((c.MediaDirectory == "") != (c.S3.Endpoint == ""), "exactly one of MEDIA_DIRECTORY and S3_ENDPOINT must be set")
	require(c.SMTP.Security == "starttls" || c.SMTP.Security == "tls" || c.SMTP.Security == "none",
		"SMTP_SECURITY is %q, expected starttls, tls or none", c.SMTP.Security)
	requireRate("CARD_FEE_PCT", c.FeeRates.CardFeePct, 3)
	requireRate("CARD_FEE_FIXED", c.FeeRates.CardFeeFixed, 2)
	requireRate("BANK_FEE_PCT", c.FeeRates.BankFeePct, 3)
	requireRate("BANK_FEE_CAP", c.FeeRates.BankFeeCap, 2)
	return violations
}
