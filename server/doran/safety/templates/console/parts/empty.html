<div class="card empty">
  <span class="material-symbols-outlined" aria-hidden="true">{{ icon }}</span>
  <h2>{{ heading }}</h2>
  <p class="muted">{{ hint }}</p>
</div>
