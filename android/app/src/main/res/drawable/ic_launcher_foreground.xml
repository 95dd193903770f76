<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#1F4494" android:fillAlpha="1" android:pathData="M32,33h8v42h-8z" />
    <path android:fillColor="#1F4494" android:fillAlpha="0.75" android:pathData="M44,33h8v42h-8z" />
    <path android:fillColor="#1F4494" android:fillAlpha="0.5" android:pathData="M56,33h8v42h-8z" />
    <path android:fillColor="#1F4494" android:fillAlpha="0.25" android:pathData="M68,33h8v42h-8z" />
</vector>
