"""Prometheus metrics. Every label value is a constant of this code, never a client's input."""

import time

from prometheus_client import Counter, Gauge, Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

HTTP_REQUESTS = Counter("pipit_http_requests", "HTTP requests", ["operation", "status"])
HTTP_DURATION = Histogram("pipit_http_duration_seconds", "HTTP request duration", ["operation"])
RELAY_SOCKETS = Gauge("pipit_relay_sockets", "Authenticated sockets of this process")
RELAY_EVENTS = Counter("pipit_relay_events", "Events received from phones", ["event"])
RELAY_FAILURES = Counter("pipit_relay_failures", "Relay handlers that raised an exception")
SUBSCRIPTION_LOSSES = Counter("pipit_redis_subscription_losses", "Lost Redis subscriptions")
CODE_REQUESTS = Counter("pipit_code_requests", "Requests for a sign-in code", ["outcome"])
SIGN_INS = Counter("pipit_sign_ins", "Codes that were exchanged for a token")
JOB_RUNS = Counter("pipit_job_runs", "Runs of scheduled jobs", ["name", "outcome"])


class MetricsMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        started_at = time.monotonic()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            operation = scope["route"].name if "route" in scope else "unmatched"
            HTTP_REQUESTS.labels(operation, status_code).inc()
            HTTP_DURATION.labels(operation).observe(time.monotonic() - started_at)
