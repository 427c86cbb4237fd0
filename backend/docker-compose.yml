# PostgreSQL for the server, reachable from this machine only:
#   POSTGRES_PASSWORD=… docker compose -f backend/docker-compose.yml up -d
#   DATABASE_URL=postgres://food_delivery:…@127.0.0.1:5432/food_delivery npm start
name: food-delivery

services:
  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_DB: food_delivery
      POSTGRES_USER: food_delivery
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Choose a password for the database}
    ports:
      - '127.0.0.1:${POSTGRES_PORT:-5432}:5432'
    volumes:
      - database:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      test: ['CMD', 'pg_isready', '--username', 'food_delivery']
      interval: 5s

volumes:
  database:
