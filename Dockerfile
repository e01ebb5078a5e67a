FROM node:24-bookworm-slim AS pack
WORKDIR /source
COPY . .
RUN npm pack --loglevel warn --pack-destination /tmp

FROM node:24-bookworm-slim
WORKDIR /opt/opinion-spectrum
COPY --from=pack /tmp/opinion-spectrum-*.tgz ./
RUN echo '{}' > package.json \
  && npm install ./opinion-spectrum-*.tgz \
  && npm cache clean --force \
  && install --directory --owner=node --group=node --mode=700 /data
ENV HOST=0.0.0.0 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["node_modules/.bin/opinion-spectrum"]
CMD ["serve"]
