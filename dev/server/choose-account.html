<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <meta name="color-scheme" content="light dark" />
  <title>Stand-in for Google</title>
  <style>
    body {
      max-width: 360px;
      margin: 32px auto;
      padding: 0 16px;
      font:
        16px/1.4 -apple-system,
        "Segoe UI",
        Roboto,
        sans-serif;
    }
    form,
    label {
      display: grid;
      gap: 4px;
    }
    form {
      gap: 16px;
    }
    input,
    button {
      min-height: 48px;
      padding: 0 12px;
      font: inherit;
      font-size: 20px;
    }
  </style>
  <main>
    <h1>Stand-in for Google</h1>
    <p>Make up a Gmail address and a name. No password is needed.</p>
    <form action="authorize">
      <label
        >E-mail
        <input name="email" type="email" value="robin@gmail.com" required
      /></label>
      <label>Name <input name="name" value="Robin" required /></label>
      <button>Continue</button>
    </form>
  </main>
  <script>
    // The app's request travels on with the form.
    for (const [name, value] of new URLSearchParams(location.search)) {
      const field = document.createElement("input");
      document.forms[0].append(
        Object.assign(field, { type: "hidden", name, value })
      );
    }
  </script>
</html>
