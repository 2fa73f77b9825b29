"""The entry module of each production process. deploy/start-process has the command lines."""
