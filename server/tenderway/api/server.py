import uvicorn

MAX_SOCKET_MESSAGE_BYTES = 1024
# Longer than clients' and proxies' idle timeouts, so that none reuses a connection as it closes.
KEEP_ALIVE_TIMEOUT_S = 75
# uvicorn's default of 5 s kills a process that is still importing on a busy machine.
PROCESS_HEALTH_TIMEOUT_S = 30


def run_api_server(app_factory: str, host: str, port: int, process_count: int = 1) -> None:
    """Serves the app that `app_factory`, a `module:function` reference, returns."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        timeout_worker_healthcheck=PROCESS_HEALTH_TIMEOUT_S,
        # uvicorn's access log includes query strings; `RequestMiddleware` logs instead.
        access_log=False,
        log_config=None,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression costs each socket more memory than the short messages save.
        ws_per_message_deflate=False,
    )
