import uvicorn

MAX_SOCKET_MESSAGE_BYTES = 1024


def run_api_server(app_factory: str, host: str, port: int, process_count: int = 1) -> None:
    """Serves the app that `app_factory`, a `module:function` reference, returns."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        # uvicorn's access log includes query strings; `RequestMiddleware` logs instead.
        access_log=False,
        log_config=None,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression costs each socket more memory than the short messages save.
        ws_per_message_deflate=False,
    )
