FROM python:3.11-slim AS build
RUN pip install --no-cache-dir 'poetry>=2.5,<3' && python -m venv /opt/venv
ENV VIRTUAL_ENV=/opt/venv
WORKDIR /app
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY alembic.ini ./
COPY migrations migrations
COPY koleya koleya
RUN poetry install --only-root --no-interaction

FROM python:3.11-slim
RUN useradd --uid 10001 koleya && \
    install --directory --owner koleya /var/lib/koleya /var/lib/koleya/media
COPY --from=build /opt/venv /opt/venv
COPY --from=build /app /app
ENV PATH=/opt/venv/bin:$PATH MEDIA_DIRECTORY=/var/lib/koleya/media
USER koleya
WORKDIR /app
EXPOSE 8000
# Per-message compression triples the memory of each WebSocket.
# The keep-alive timeout exceeds the proxy's, so the proxy closes idle connections first.
CMD ["uvicorn", "koleya.main:app", "--host", "0.0.0.0", "--port", "8000", \
     "--no-server-header", "--no-access-log", "--ws-per-message-deflate", "false", \
     "--timeout-keep-alive", "75", "--timeout-graceful-shutdown", "20"]
