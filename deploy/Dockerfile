# Not built by the project's checks. It installs the same tarball that they try.
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-slim
COPY --from=build /tmp/commodity-trace-*.tgz /tmp/
RUN npm install --global /tmp/commodity-trace-*.tgz && npm cache clean --force && install -d -o node /data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:8080/health').then((answer) => process.exit(answer.ok ? 0 : 1))"
CMD ["commodity-trace", "serve", "--host", "0.0.0.0", "--data", "/data"]
