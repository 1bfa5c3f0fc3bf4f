from dev.upstream.storms.router import FEED_PATHS, create_router

__all__ = ["FEED_PATHS", "create_router"]
