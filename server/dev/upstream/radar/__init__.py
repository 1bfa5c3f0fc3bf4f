from dev.upstream.radar.router import create_router

__all__ = ["create_router"]
