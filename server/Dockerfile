FROM golang:1.26-bookworm AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /out/server ./cmd/server && mkdir /out/media

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/server /server
# A volume mounted here for MEDIA_DIRECTORY inherits this owner.
COPY --from=build --chown=nonroot:nonroot /out/media /media
EXPOSE 8080
ENTRYPOINT ["/server"]
