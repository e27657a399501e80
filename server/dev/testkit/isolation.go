package testkit

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/localdb"
)

const (
	defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/chalkline_test?sslmode=disable"
	defaultRedisURL    = "redis://127.0.0.1:6379"
)

// StartTime is where a Kit's clock starts: 10:00 on March 1, 2027 in Los Angeles.
var StartTime = time.Date(2027, time.March, 1, 18, 0, 0, 0, time.UTC)

// Clock is a clock that moves only when the test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.Set(c.Now().Add(duration)) }

// createSchema returns the URL of an empty schema that is dropped when the test ends.
func createSchema(t testing.TB) string {
	databaseURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL)
	execute := func(statement string) {
		connection, err := localdb.Connect(context.Background(), databaseURL)
		require.NoError(t, err)
		defer connection.Close(context.Background())
		_, err = connection.Exec(context.Background(), "SET synchronous_commit = off; "+statement)
		require.NoError(t, err)
	}
	schema := newUniqueName()
	execute("CREATE SCHEMA " + schema)
	t.Cleanup(func() { execute("DROP SCHEMA " + schema + " CASCADE") })

	schemaURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	parameters := schemaURL.Query()
	parameters.Set("search_path", schema)
	parameters.Set("synchronous_commit", "off")
	schemaURL.RawQuery = parameters.Encode()
	return schemaURL.String()
}

// reserveRedisNamespace returns a namespace whose keys are deleted when the test ends.
func reserveRedisNamespace(t testing.TB) (redisURL, namespace string) {
	redisURL, namespace = cmp.Or(os.Getenv("TEST_REDIS_URL"), defaultRedisURL), newUniqueName()
	t.Cleanup(func() { deleteRedisKeys(t, redisURL, namespace) })
	return redisURL, namespace
}

// EmptyRedis deletes every key of the test's namespace, as a restart of Redis would.
func (k *Kit) EmptyRedis() { deleteRedisKeys(k.t, k.Config.RedisURL, k.Config.RedisNamespace) }

func deleteRedisKeys(t testing.TB, redisURL, namespace string) {
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client, ctx := redis.NewClient(options), context.Background()
	defer client.Close()

	for _, key := range client.Keys(ctx, "*"+namespace+"*").Val() {
		require.NoError(t, client.Del(ctx, key).Err())
	}
	for _, name := range client.SMembers(ctx, "asynq:queues").Val() {
		if strings.HasPrefix(name, namespace) {
			require.NoError(t, client.SRem(ctx, "asynq:queues", name).Err())
		}
	}
}

func newUniqueName() string { return "test_" + strings.ToLower(rand.Text()) }

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(line)
}

func (l *logBuffer) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.String()
}
