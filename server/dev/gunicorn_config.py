"""gunicorn's settings for the dev stack."""

import os

wsgi_app = "dev.application:create_dev_app()"
bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
worker_class = "gevent"
graceful_timeout = 1
loglevel = "warning"
control_socket_disable = True
