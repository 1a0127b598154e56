name: sticker-trade

services:
  app:
    build: ..
    restart: unless-stopped
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      DATABASE_URL: postgres://stickers:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/stickers
      OPERATOR_NAME: ${OPERATOR_NAME:?Set OPERATOR_NAME in .env}
      OPERATOR_EMAIL: ${OPERATOR_EMAIL:?Set OPERATOR_EMAIL in .env}
    volumes:
      - photos:/data
      - backups:/backups
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: stickers
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username stickers
      interval: 5s
      retries: 20

  https:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to app:3000
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - certificates:/data

volumes:
  photos:
  backups:
  database:
  certificates:
