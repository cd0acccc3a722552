# Not built or run by the project's checks. From this folder: DOMAIN=trace.example.org docker compose up -d
services:
  trace:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    env_file: [{ path: .env, required: false }]
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN}
      TRUST_PROXY: uniquelocal
    volumes: [data:/data]
  caddy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN}
      UPSTREAM: trace:8080
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]
volumes:
  data:
  certificates:
