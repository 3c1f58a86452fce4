# One machine. From the repository root:
#   docker compose --env-file .env --file deploy/compose.yaml up --build --detach --wait
name: koleya

x-service: &service
  restart: unless-stopped
  logging:
    driver: json-file
    options: { max-size: 10m, max-file: '5' }

x-server: &server
  <<: *service
  build: ../server
  env_file: ../.env
  environment:
    DATABASE_URL: ${DATABASE_URL:-postgresql://koleya:${POSTGRES_PASSWORD}@postgres/koleya}
    REDIS_URL: ${REDIS_URL:-redis://redis:6379}
    MEDIA_DIRECTORY: /var/lib/koleya/media
    # The API publishes no port, so only containers on the private network reach it.
    FORWARDED_ALLOW_IPS: ${FORWARDED_ALLOW_IPS:-10.0.0.0/8,172.16.0.0/12,192.168.0.0/16}
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
  volumes:
    - media:/var/lib/koleya/media
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_healthy }
  # Longer than the API's graceful shutdown timeout.
  stop_grace_period: 30s

services:
  proxy:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/web.Dockerfile
      args:
        VITE_GOOGLE_MAPS_API_KEY: ${VITE_GOOGLE_MAPS_API_KEY:-}
        VITE_GOOGLE_MAPS_MAP_ID: ${VITE_GOOGLE_MAPS_MAP_ID:-}
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      API_UPSTREAMS: ${API_UPSTREAMS:-api:8000}
      APPLE_TEAM_ID: ${APPLE_TEAM_ID:-}
      ANDROID_CERTIFICATE_FINGERPRINT: ${ANDROID_CERTIFICATE_FINGERPRINT:-}
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - certificates:/data
    depends_on:
      api: { condition: service_healthy }
    stop_grace_period: 30s

  api:
    <<: *server
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/ready')
      interval: 10s
      timeout: 5s
      start_period: 30s

  worker:
    <<: *server
    command: celery --quiet --app koleya.worker worker --concurrency 2

  # Run exactly one scheduler per installation.
  scheduler:
    <<: *server
    command: celery --quiet --app koleya.worker beat --schedule /var/lib/koleya/celerybeat-schedule
    volumes:
      - schedule:/var/lib/koleya

  migrate:
    <<: *server
    command: koleya migrate
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_USER: koleya
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      # Under the C locale, trigram indexes ignore Cyrillic.
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C.UTF-8
    shm_size: 256mb
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the image's first start runs a temporary server on the Unix socket.
      test: pg_isready --host 127.0.0.1 --username koleya
      interval: 5s
      retries: 12

  redis:
    <<: *service
    image: redis:7
    # Queued jobs survive a restart.
    command: redis-server --appendonly yes
    volumes:
      - redis:/data
    healthcheck:
      test: redis-cli ping
      interval: 5s

volumes:
  certificates:
  media:
  postgres:
  redis:
  schedule:
