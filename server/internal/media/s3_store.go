package media

import (
	"context"
	"fmt"
	"io"
	"net/url"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// s3PartBytes is the smallest part that S3 accepts. It bounds the buffer of an upload of unknown
// length, for which minio-go would otherwise allocate 528 MiB.
const s3PartBytes = 5 << 20

// S3Config locates an existing bucket.
type S3Config struct {
	// Endpoint is a URL, such as "https://s3.us-west-2.amazonaws.com".
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// S3Store keeps files in a bucket of an S3-compatible object store.
type S3Store struct {
	client *minio.Client
	bucket string
}

// NewS3Store returns a store for config.Bucket. It makes no request.
func NewS3Store(config S3Config) (*S3Store, error) {
	endpoint, err := url.Parse(config.Endpoint)
	if err != nil || endpoint.Host == "" {
		return nil, fmt.Errorf("S3 endpoint %q is not an absolute URL", config.Endpoint)
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(config.AccessKeyID, config.SecretAccessKey, ""),
		Secure: endpoint.Scheme == "https",
		Region: config.Region,
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client: %w", err)
	}
	return &S3Store{client: client, bucket: config.Bucket}, nil
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key string, content io.Reader) error {
	_, err := s.client.PutObject(ctx, s.bucket, key, content, -1, minio.PutObjectOptions{
		ContentType: getContentType(key),
		PartSize:    s3PartBytes,
		// Content-MD5 protects each part. Not every S3-compatible store decodes chunked signatures.
		SendContentMd5:       true,
		DisableContentSha256: true,
	})
	if err != nil {
		return fmt.Errorf("upload %q: %w", key, err)
	}
	return nil
}

// Open implements Store.
func (s *S3Store) Open(ctx context.Context, key string) (*Object, error) {
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, fmt.Errorf("download %q: %w", key, err)
	}
	info, err := object.Stat()
	if err != nil {
		_ = object.Close()
		if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
			return nil, ErrNotFound
		}
		return nil, fmt.Errorf("download %q: %w", key, err)
	}
	return &Object{ReadSeekCloser: object, Size: info.Size, ContentType: getContentType(key)}, nil
}

// Delete implements Store.
func (s *S3Store) Delete(ctx context.Context, key string) error {
	return s.client.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{})
}

// DeleteDirectory implements Store.
func (s *S3Store) DeleteDirectory(ctx context.Context, directory string) error {
	options := minio.ListObjectsOptions{Prefix: directory + "/", Recursive: true}
	for object := range s.client.ListObjectsIter(ctx, s.bucket, options) {
		if object.Err != nil {
			return fmt.Errorf("list %q: %w", directory, object.Err)
		}
		if err := s.Delete(ctx, object.Key); err != nil {
			return err
		}
	}
	return ctx.Err()
}
