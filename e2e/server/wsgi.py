"""The end-to-end tests' entry point: the development server plus routes that arrange test data."""

from dev.server.wsgi import app
from e2e.server import analytics, clock, schools

app.register_blueprint(analytics.blueprint)
app.register_blueprint(clock.blueprint)
app.register_blueprint(schools.blueprint)
