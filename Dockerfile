# Not the slim variant: the prebuilt Mapnik and Valhalla binaries link to libraries that it may lack.
FROM node:22-bookworm AS base
WORKDIR /app

FROM base AS build
COPY . .
RUN npm ci && npm run build

FROM base
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIRECTORY=/data
COPY package.json package-lock.json ./
COPY core core
COPY server server
# Without --legacy-peer-deps, drizzle-orm's optional peer expo-sqlite installs Expo and React Native too.
RUN npm ci --omit=dev --legacy-peer-deps --workspace server \
  && npm cache clean --force && install -d -o node -g node /data
COPY --from=build /app/server/dist server/dist
COPY --from=build /app/mobile/dist mobile/dist

USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD curl --fail --silent "http://127.0.0.1:$PORT/api/health" || exit 1
CMD ["node", "--enable-source-maps", "server/dist/main.js"]
