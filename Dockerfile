FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build

# The bundle needs only the root's native and WebAssembly packages.
FROM node:24-bookworm-slim
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm cache clean --force
COPY --from=build /source/dist dist
RUN ln -s /app/dist/main.js /usr/local/bin/sticker-trade && install -d -o node -g node /data /backups
USER node
ENV DATA_DIR=/data PORT=3000
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["sticker-trade", "serve"]
