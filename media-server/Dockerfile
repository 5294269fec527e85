# Build from the repository root. BASE_IMAGE needs Node 20.19 or later and a `node` user:
#   docker build -f media-server/Dockerfile --build-arg BASE_IMAGE=node:24-slim .
ARG BASE_IMAGE

FROM ${BASE_IMAGE} AS build
WORKDIR /build
COPY package.json package-lock.json ./
COPY domain domain
COPY media-server/package.json media-server/
COPY media-server/src media-server/src
RUN npm ci --workspace media-server --workspace domain \
  && npm run build --workspace media-server

FROM ${BASE_IMAGE}
ENV NODE_ENV=production MEDIA_HOST=0.0.0.0 MEDIA_PORT=8080 MEDIA_DATA_DIRECTORY=/data
COPY --from=build /build/media-server/dist/main.cjs /app/main.cjs
RUN mkdir /data && chown node /data
USER node
VOLUME /data
EXPOSE 8080
# With its default heap sizes, V8 defers collection during a burst and exceeds 150 MB.
CMD ["node", "--max-semi-space-size=4", "--max-old-space-size=256", "/app/main.cjs"]
