import logging

import structlog


def configure_logging(level: int = logging.INFO) -> None:
    """Write one JSON object per line to stdout. Tracebacks omit local variables, which can hold coordinates."""
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
