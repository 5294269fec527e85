# The image of convertDeck and renderRecording. FUNCTION_TARGET selects one when it starts.
# BASE_IMAGE needs Node 24, a `node` user, LibreOffice, ffmpeg and fonts: see docs/deployment.md.
#   npm run build:functions
#   docker build -f functions/Dockerfile --build-arg BASE_IMAGE=<image> functions/dist/media
ARG BASE_IMAGE

FROM ${BASE_IMAGE}
ENV NODE_ENV=production FUNCTION_SIGNATURE_TYPE=cloudevent
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci --ignore-scripts && npm cache clean --force
COPY *.js *.js.map ./
USER node
EXPOSE 8080
CMD ["node", "--enable-source-maps", "node_modules/.bin/functions-framework"]
