def build_environment(settings):
    """Returns the environment variables that give a production process `settings`."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        "SMTP_HOST": settings.smtp_host,
        "MAIL_FROM": settings.mail_from,
    }
