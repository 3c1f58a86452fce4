FROM node:24-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY . .
ARG VITE_GOOGLE_MAPS_API_KEY VITE_GOOGLE_MAPS_MAP_ID
RUN npm run build:web

FROM caddy:2
COPY deploy/Caddyfile /etc/caddy/Caddyfile
COPY --from=build /app/build/web /srv/web
